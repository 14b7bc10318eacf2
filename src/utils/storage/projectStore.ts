import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Edit } from '../project/edits';
import type { Project } from '../project/schema';
import type { KeyValueStore } from '../services';
import { messageOf } from '../text';
import { slotOf } from './generations';
import { createRepository, type Listing } from './repository';

export type ProjectsState = Listing &
  ({ readonly status: 'loading' | 'ready' } | { readonly status: 'unreadable'; readonly reason: string });

/** The projects in memory. They change only after a write has succeeded. */
export type ProjectStore = Omit<StoreApi<ProjectsState>, 'setState'> & {
  readonly reload: () => Promise<void>;
  /** Follows what other windows write. Returns the way to stop. */
  readonly watch: () => () => void;
  readonly add: (project: Project) => Promise<void>;
  readonly edit: (id: string, edit: Edit) => Promise<void>;
  readonly remove: (id: string) => Promise<void>;
  readonly replaceAll: (projects: readonly Project[]) => Promise<void>;
  readonly merge: (projects: readonly Project[]) => Promise<void>;
};

/** Another window's import writes many keys at once, and one reload serves them all. */
const RELOAD_DELAY_MS = 50;

const without = <T extends { id: string }>(items: readonly T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

export function createProjectStore(store: KeyValueStore): ProjectStore {
  const repository = createRepository(store);
  const { setState, ...reader } = createStore<ProjectsState>(() => ({
    status: 'loading',
    projects: [],
    damaged: [],
  }));
  const { getState } = reader;
  const publish = (state: ProjectsState): void => setState(state, true);

  const put = (project: Project): void =>
    publish({ ...getState(), projects: [project, ...without(getState().projects, project.id)] });

  const reload = (): Promise<void> =>
    repository.list().then(
      (listing) => publish({ status: 'ready', ...listing }),
      (error) => publish({ status: 'unreadable', reason: messageOf(error), projects: [], damaged: [] }),
    );

  return {
    ...reader,
    reload,
    watch: () => {
      let timer: ReturnType<typeof setTimeout>;
      const stop = store.watch?.(async (key) => {
        const id = slotOf(key ?? '')?.id;
        const isKnown = getState().projects.some((project) => project.id === id);
        const changed = id && isKnown ? await repository.get(id).catch(() => null) : null;
        if (changed) return put(changed);
        clearTimeout(timer);
        timer = setTimeout(reload, RELOAD_DELAY_MS);
      });
      return () => {
        stop?.();
        clearTimeout(timer);
      };
    },
    add: (project) => repository.save(project).then(() => put(project)),
    edit: (id, edit) => repository.update(id, edit).then(put),
    remove: async (id) => {
      await repository.delete(id);
      publish({
        ...getState(),
        projects: without(getState().projects, id),
        damaged: without(getState().damaged, id),
      });
    },
    replaceAll: (projects) => repository.replaceAll(projects).then(reload),
    merge: (projects) => repository.merge(projects).then(reload),
  };
}
