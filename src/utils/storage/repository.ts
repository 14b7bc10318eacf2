import { now, type Edit } from '../project/edits';
import type { Project } from '../project/schema';
import { createQueue } from '../queue';
import type { KeyValueStore } from '../services';
import { projectsIn, readDocument, storableDocument, type StoredDocument } from './document';
import { createDocumentReader, type KeyedDocument } from './documentReader';
import { commitGeneration, keyOf, likelyGeneration, settle, survey, type Survey } from './generations';
import { fitBeside } from './newcomers';
import { StorageFailure } from './storageFailure';
import { moveStraysIn, readContents } from './strays';
import { readKey, removeKeys, writeOrRestore } from './writeKey';

export type Listing = {
  readonly projects: readonly Project[];
  readonly damaged: readonly StoredDocument[];
  /** Saved by a newer release. Nothing here removes or rewrites them. */
  readonly newer: readonly StoredDocument[];
  readonly strays: readonly KeyedDocument[];
};

/** `copySuffix` ends the name of a project that would otherwise look like one already here. */
export type Repository = {
  readonly list: () => Promise<Listing>;
  readonly get: (id: string) => Promise<Project | null>;
  readonly save: (project: Project) => Promise<void>;
  /** Reads, edits and writes as one step, and gives the result. */
  readonly update: (id: string, edit: Edit) => Promise<Project>;
  readonly delete: (id: string) => Promise<void>;
  /** Puts back the text of a deleted document. */
  readonly restore: (id: string, text: string) => Promise<void>;
  readonly replaceAll: (projects: readonly Project[]) => Promise<void>;
  readonly merge: (projects: readonly Project[], copySuffix: string) => Promise<void>;
  readonly adoptStrays: (copySuffix: string) => Promise<void>;
  readonly deleteStrays: (keys: readonly string[]) => Promise<void>;
  /** Frees the room taken by whatever is known to be spare. */
  readonly tidy: () => Promise<void>;
};

const keysOf = (documents: readonly KeyedDocument[]): string[] => documents.map(({ key }) => key);

export function createRepository(store: KeyValueStore): Repository {
  const reader = createDocumentReader(store);
  const inTurn = createQueue();
  const writing = <Result>(task: () => Promise<Result>): Promise<Result> =>
    inTurn(() => store.withLock?.(task) ?? task());

  /** Lists no keys while the head is right, so that an edit costs the same among 300 projects as among 3. */
  async function find(id: string, search: typeof survey): Promise<KeyedDocument> {
    const readIn = (generation: number): Promise<KeyedDocument> =>
      reader.read({ id, key: keyOf(generation, id) });
    const likely = await likelyGeneration(store);
    const document = likely === null ? null : await readIn(likely);
    return document?.text ? document : readIn((await search(store)).generation);
  }

  async function put(id: string, text: string, mayReplace: (old: string) => boolean): Promise<void> {
    const key = keyOf((await settle(store)).generation, id);
    const old = await readKey(store, key);
    if (old !== null && !mayReplace(old)) throw new StorageFailure({ code: 'idTaken' });
    await writeOrRestore(store, key, text, old);
  }

  function commit(found: Survey, kept: KeyedDocument[], added: Project[]): Promise<void> {
    const documents = new Map<string, string>();
    for (const { id, text } of kept) {
      if (text === null) throw new StorageFailure({ code: 'unreadableRow' });
      documents.set(id, text);
    }
    for (const project of added) documents.set(project.id, storableDocument(project));
    return commitGeneration(store, found, documents);
  }

  const importBeside =
    (isKept: (document: StoredDocument) => boolean) =>
    (projects: readonly Project[], copySuffix = ''): Promise<void> =>
      writing(async () => {
        const found = await settle(store);
        const { current, duplicates } = await readContents(reader, found);
        await removeKeys(store, keysOf(duplicates));
        const kept = current.filter(isKept);
        await commit(found, kept, fitBeside(kept, projects, copySuffix));
      });

  return {
    list: () =>
      inTurn(async () => {
        const { current, strays } = await readContents(reader, await survey(store));
        return {
          projects: projectsIn(current),
          damaged: current.filter(({ state }) => state === 'damaged'),
          newer: current.filter(({ state }) => state === 'newer'),
          strays,
        };
      }),

    get: (id) => inTurn(async () => projectsIn([await find(id, survey)])[0] ?? null),

    save: (project) =>
      writing(async () => {
        const { id } = project;
        const text = storableDocument(project);
        await put(id, text, (old) => readDocument(id, old).state === 'whole');
        reader.remember({ id, text, state: 'whole', project });
      }),

    update: (id, edit) =>
      writing(async () => {
        const old = await find(id, settle);
        if (old.state !== 'whole')
          throw new StorageFailure({ code: old.state === 'newer' ? 'newerRelease' : 'gone' });
        const edited = edit(old.project);
        if (edited === old.project || storableDocument(edited) === old.text) return old.project;
        const project = { ...edited, updatedAt: now() };
        const text = storableDocument(project);
        await writeOrRestore(store, old.key, text, old.text);
        reader.remember({ id, text, state: 'whole', project });
        return project;
      }),

    delete: (id) =>
      writing(async () => {
        const { key, state } = await find(id, settle);
        if (state === 'newer') throw new StorageFailure({ code: 'newerRelease' });
        await removeKeys(store, [key]);
      }),

    restore: (id, text) => writing(() => put(id, text, () => false)),
    replaceAll: importBeside(({ state }) => state === 'newer'),
    merge: importBeside(() => true),

    adoptStrays: (copySuffix) =>
      writing(async () => {
        const found = await settle(store);
        await moveStraysIn(store, found.generation, await readContents(reader, found), copySuffix);
      }),

    deleteStrays: (keys) =>
      writing(async () => {
        const strays = await reader.readAll((await settle(store)).strays);
        await removeKeys(
          store,
          keysOf(strays.filter(({ key, state }) => keys.includes(key) && state !== 'newer')),
        );
      }),

    tidy: async () => {
      const { hasImportRecord, isHeadRight, current, strays } = await inTurn(() => survey(store));
      if (!hasImportRecord && strays.length === 0 && (isHeadRight || current.length === 0)) return;
      await writing(async () => {
        const { duplicates } = await readContents(reader, await settle(store));
        await removeKeys(store, keysOf(duplicates));
      });
    },
  };
}
