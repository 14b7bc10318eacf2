import { v4 as newId } from 'uuid';
import type { KeyValueStore } from '../services';
import { fromDocument, storableDocument } from './document';
import { now, withIds, type Edit } from '../project/edits';
import {
  allSlots,
  commitGeneration,
  currentGeneration,
  keyOf,
  removeGenerations,
  writableGeneration,
  writeOrRestore,
} from './generations';
import type { Project } from '../project/schema';

/** `text` is null when storage cannot even read the row. */
export type DamagedProject = { readonly id: string; readonly text: string | null };
export type Listing = { readonly projects: readonly Project[]; readonly damaged: readonly DamagedProject[] };

export type Repository = {
  readonly list: () => Promise<Listing>;
  readonly get: (id: string) => Promise<Project | null>;
  readonly save: (project: Project) => Promise<void>;
  /** Reads, edits and writes as one step, and gives the result. */
  readonly update: (id: string, edit: Edit) => Promise<Project>;
  readonly delete: (id: string) => Promise<void>;
  readonly replaceAll: (projects: readonly Project[]) => Promise<void>;
  /** Adds projects, with a new id wherever one is taken. All or nothing. */
  readonly merge: (projects: readonly Project[]) => Promise<void>;
};

type Entry = DamagedProject & { readonly project: Project | null };

const documentsOf = (projects: readonly Project[]): [string, string][] =>
  projects.map((project) => [project.id, storableDocument(project)]);

const idsIn = ({ id, measurements, colorways, notes }: Project): string[] => [
  id,
  ...[...measurements, ...colorways, ...notes].map((child) => child.id),
];

export function createRepository(store: KeyValueStore): Repository {
  let lastTask: Promise<unknown> = Promise.resolve();
  const inTurn =
    <Args extends unknown[], Result>(task: (...args: Args) => Promise<Result>) =>
    (...args: Args): Promise<Result> => {
      const result = lastTask.then(() => task(...args));
      lastTask = result.catch(() => undefined);
      return result;
    };

  const writing = <Args extends unknown[], Result>(task: (...args: Args) => Promise<Result>) =>
    inTurn(async (...args: Args) => {
      await store.takeTurn?.();
      return task(...args);
    });

  /** One key at a time, because on Android one unreadable row fails a whole multiGet. */
  async function readEntry(generation: number, id: string): Promise<Entry> {
    const text = await store.get(keyOf(generation, id)).catch(() => null);
    return { id, text, project: text === null ? null : fromDocument(text, id) };
  }

  async function readEntries(generation: number): Promise<Entry[]> {
    const slots = (await allSlots(store)).filter((slot) => slot.generation === generation);
    return Promise.all(slots.map((slot) => readEntry(generation, slot.id)));
  }

  return {
    list: inTurn(async () => {
      const current = await currentGeneration(store);
      const entries = await readEntries(current);
      // A later generation may be another window's import in progress.
      await removeGenerations(store, (generation) => generation < current).catch(() => undefined);
      return {
        projects: entries.flatMap((entry) => entry.project ?? []),
        damaged: entries.filter((entry) => !entry.project).map(({ id, text }) => ({ id, text })),
      };
    }),

    get: inTurn(async (id) => (await readEntry(await currentGeneration(store), id)).project),

    save: writing(async (project) => {
      const document = storableDocument(project);
      const key = keyOf(await writableGeneration(store), project.id);
      const old = await store.get(key);
      if (old !== null && !fromDocument(old, project.id)) throw new Error('A damaged project has this id.');
      await writeOrRestore(store, key, document, old);
    }),

    update: writing(async (id, edit) => {
      const generation = await writableGeneration(store);
      const { project, text } = await readEntry(generation, id);
      if (!project) throw new Error('This project was deleted or can no longer be read.');
      const edited = { ...edit(project), updatedAt: now() };
      await writeOrRestore(store, keyOf(generation, id), storableDocument(edited), text);
      return edited;
    }),

    delete: writing(async (id) => store.remove([keyOf(await currentGeneration(store), id)])),

    replaceAll: writing((projects) => commitGeneration(store, new Map(documentsOf(projects)))),

    merge: writing(async (projects) => {
      const entries = await readEntries(await currentGeneration(store));
      const kept = entries.map(({ id, text }): [string, string] => {
        if (text === null) throw new Error('A damaged project cannot be carried over. Delete it first.');
        return [id, text];
      });
      const taken = new Set(entries.flatMap(({ id, project }) => (project ? idsIn(project) : [id])));
      const added = projects.map((project) => withIds(project, (id) => (taken.has(id) ? newId() : id)));
      await commitGeneration(store, new Map([...kept, ...documentsOf(added)]));
    }),
  };
}
