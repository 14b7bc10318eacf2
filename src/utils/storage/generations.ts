import { maxBy } from '../collections';
import type { KeyValueStore } from '../services';
import { fieldsOf, isNewerVersion, STORAGE_VERSION } from './document';
import { StorageFailure } from './storageFailure';
import { readKey, removeKeys, writeOrRestore } from './writeKey';

// Projects live at temari:<generation>:<id>, and a small head names the current generation. An import writes
// a record of what it is about to do, a whole new generation, and then the head, so it is all or nothing.
// The head is only a hint: a generation is removed when that record proves it spare, and never otherwise.

const HEAD_KEY = 'temari:head';
const IMPORT_KEY = 'temari:import';
const PROJECT_KEY = /^temari:(0|[1-9]\d{0,14}):(.+)$/s;
const GENERATION_LIMIT = 1e14;

export type Slot = { readonly key: string; readonly generation: number; readonly id: string };

/** A generation, and how many documents make it whole. */
type Tally = { readonly generation: number; readonly count: number };
type ImportRecord = { readonly from?: Tally; readonly to?: Tally };

export type Survey = {
  readonly generation: number;
  readonly current: readonly Slot[];
  /** Of other generations, with nothing to say whether they are wanted. */
  readonly strays: readonly Slot[];
  /** What an interrupted import is known to have left. */
  readonly leftovers: readonly Slot[];
  readonly isHeadRight: boolean;
  readonly hasImportRecord: boolean;
};

export const keyOf = (generation: number, id: string): string => `temari:${generation}:${id}`;

export function slotOf(key: string): Slot | null {
  const match = PROJECT_KEY.exec(key);
  return match && { key, generation: Number(match[1]), id: match[2] };
}

export const affectsListing = (key: string): boolean =>
  key === HEAD_KEY || key === IMPORT_KEY || PROJECT_KEY.test(key);

const headFor = (generation: number): string => JSON.stringify({ version: STORAGE_VERSION, generation });

/** Null where the head is missing or unreadable. */
async function readHead(store: KeyValueStore): Promise<number | null> {
  const { version, generation } = fieldsOf(await store.get(HEAD_KEY).catch(() => null));
  if (isNewerVersion(version)) throw new StorageFailure({ code: 'newerRelease' });
  const isInRange = typeof generation === 'number' && generation >= 0 && generation < GENERATION_LIMIT;
  return isInRange && Number.isInteger(generation) ? generation : null;
}

const writeHead = (store: KeyValueStore, generation: number, fallback = generation): Promise<void> =>
  writeOrRestore(store, HEAD_KEY, headFor(generation), headFor(fallback));

/** The head's generation, unless an import is unfinished. It is the current one if it holds any document. */
export const likelyGeneration = async (store: KeyValueStore): Promise<number | null> =>
  (await readKey(store, IMPORT_KEY)) === null ? readHead(store) : null;

/** Finds what is where, and changes nothing. */
export async function survey(store: KeyValueStore): Promise<Survey> {
  const head = await readHead(store);
  const record = await readKey(store, IMPORT_KEY);
  const keys = await store
    .keys()
    .catch((cause) => Promise.reject(new StorageFailure({ code: 'unreadable' }, cause)));
  const slots = keys.flatMap((key) => slotOf(key) ?? []);
  const slotsIn = (wanted?: number | null): Slot[] => slots.filter((slot) => slot.generation === wanted);

  const { from, to } = fieldsOf(record) as ImportRecord;
  const stands = (side?: Tally): boolean =>
    side?.generation === head && slotsIn(head).length === side.count && from?.generation !== to?.generation;
  const spare = stands(to) ? from?.generation : stands(from) ? to?.generation : undefined;

  const filled = [...new Set(slots.map((slot) => slot.generation))].filter((found) => found !== spare);
  const newestFirst = filled.sort((a, b) => b - a);
  const isHeadFilled = head !== null && filled.includes(head);
  const generation =
    isHeadFilled || filled.length === 0 ? (head ?? 0) : maxBy(newestFirst, (found) => slotsIn(found).length);
  return {
    generation,
    current: slotsIn(generation),
    strays: slots.filter((slot) => slot.generation !== generation && slot.generation !== spare),
    leftovers: slotsIn(spare),
    isHeadRight: head === generation,
    hasImportRecord: record !== null,
  };
}

/** Finishes or takes back an interrupted import, and mends the head. Only the holder of the lock may call it. */
export async function settle(store: KeyValueStore): Promise<Survey> {
  const found = await survey(store);
  await removeKeys(
    store,
    found.leftovers.map((slot) => slot.key),
  );
  if (found.hasImportRecord) await removeKeys(store, [IMPORT_KEY]);
  // A full store may refuse, and Delete must still work. The projects are found without a head.
  if (!found.isHeadRight) await writeHead(store, found.generation).catch(() => undefined);
  return found;
}

/** Puts `documents`, by id, in place of the generation that `settle` found, or changes nothing. */
export async function commitGeneration(
  store: KeyValueStore,
  { generation, current, strays }: Survey,
  documents: ReadonlyMap<string, string>,
): Promise<void> {
  const next = strays.reduce((highest, slot) => Math.max(highest, slot.generation), generation) + 1;
  const record: ImportRecord = {
    from: { generation, count: current.length },
    to: { generation: next, count: documents.size },
  };
  try {
    await writeHead(store, generation);
    await writeOrRestore(store, IMPORT_KEY, JSON.stringify(record), null);
    for (const [id, document] of documents) await writeOrRestore(store, keyOf(next, id), document, null);
    await writeHead(store, next, generation);
  } finally {
    // What cannot be removed now goes at the next launch or write.
    await settle(store).catch(() => undefined);
  }
}
