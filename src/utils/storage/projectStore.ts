import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Project } from '../project/schema';
import type { KeyValueStore } from '../services';
import { createEditAhead, type EditProject } from './editAhead';
import { affectsListing, slotOf } from './generations';
import { createRepository, type Listing, type Repository } from './repository';

export type ProjectsState = Listing &
  ({ readonly status: 'loading' | 'ready' } | { readonly status: 'unreadable'; readonly failure: unknown });

/** The projects in memory. An edit shows while it is being written; any other change, once it has been. */
export type ProjectStore = Omit<StoreApi<ProjectsState>, 'setState'> &
  Pick<Repository, 'restore' | 'replaceAll' | 'merge' | 'adoptStrays' | 'deleteStrays'> & {
    readonly reload: () => Promise<void>;
    /** Loads, tidies, and follows what other windows write. Returns the way to stop. */
    readonly start: () => () => void;
    readonly add: (project: Project) => Promise<void>;
    readonly edit: EditProject;
    readonly remove: (id: string) => Promise<void>;
  };

/** Another window's import writes many keys at once, and one reload serves them all. */
const RELOAD_DELAY_MS = 50;

const NOTHING: Listing = { projects: [], damaged: [], newer: [], strays: [] };

const without = <T extends { id: string }>(items: readonly T[], id: string): T[] =>
  items.filter((item) => item.id !== id);

export function createProjectStore(store: KeyValueStore): ProjectStore {
  const repository = createRepository(store);
  const { setState, ...reader } = createStore<ProjectsState>(() => ({ status: 'loading', ...NOTHING }));
  const { getState } = reader;

  const get = (id: string | undefined): Project | undefined =>
    getState().projects.find((project) => project.id === id);

  function put(project: Project): void {
    const { projects } = getState();
    if (!projects.includes(project)) setState({ projects: [project, ...without(projects, project.id)] });
  }

  const reload = (): Promise<void> =>
    repository.list().then(
      (listing) => setState({ status: 'ready', ...listing }, true),
      (failure) => setState({ status: 'unreadable', failure, ...NOTHING }, true),
    );

  function watch(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    const stop = store.watch?.(async (key) => {
      if (key !== null && !affectsListing(key)) return;
      const id = slotOf(key ?? '')?.id;
      const changed = id && get(id) ? await repository.get(id).catch(() => null) : null;
      if (changed && getState().strays.length === 0) return put(changed);
      clearTimeout(timer);
      timer = setTimeout(reload, RELOAD_DELAY_MS);
    });
    return () => {
      stop?.();
      clearTimeout(timer);
    };
  }

  return {
    ...reader,
    reload,
    start: () => {
      // The listing is the same before and after tidying, and a later write tries again.
      void reload().then(() => repository.tidy().catch(() => undefined));
      return watch();
    },
    add: (project) => repository.save(project).then(() => put(project)),
    edit: createEditAhead(repository.update, { get, put }),
    remove: async (id) => {
      await repository.delete(id);
      const { projects, damaged, strays } = getState();
      // With the last project gone, strays take its place.
      if (strays.length > 0) return reload();
      setState({ projects: without(projects, id), damaged: without(damaged, id) });
    },
    restore: (id, text) => repository.restore(id, text).then(reload),
    replaceAll: (projects) => repository.replaceAll(projects).then(reload),
    merge: (projects, copySuffix) => repository.merge(projects, copySuffix).then(reload),
    adoptStrays: (copySuffix) => repository.adoptStrays(copySuffix).finally(reload),
    deleteStrays: (keys) => repository.deleteStrays(keys).finally(reload),
  };
}
