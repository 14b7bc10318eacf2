import type { KeyValueStore } from '../services';
import { STORAGE_VERSION } from './document';

// Projects live at temari:<generation>:<id>, and one small head names the current generation.
// Writing a whole new generation and then the head makes an import all or nothing.

const HEAD_KEY = 'temari:head';
const PROJECT_KEY = /^temari:(\d+):(.+)$/s;

export type Slot = { readonly key: string; readonly generation: number; readonly id: string };

export const keyOf = (generation: number, id: string): string => `temari:${generation}:${id}`;

export function slotOf(key: string): Slot | null {
  const match = PROJECT_KEY.exec(key);
  return match && { key, generation: Number(match[1]), id: match[2] };
}

export const allSlots = async (store: KeyValueStore): Promise<Slot[]> =>
  (await store.keys()).flatMap((key) => slotOf(key) ?? []);

/** Restores the old value after a failure, because iOS keeps a failed write in its cache and flushes it later. */
export async function writeOrRestore(
  store: KeyValueStore,
  key: string,
  value: string,
  old: string | null,
): Promise<void> {
  try {
    await store.set(key, value);
  } catch (cause) {
    await (old === null ? store.remove([key]) : store.set(key, old)).catch(() => undefined);
    const isFull = /quota|full|space/i.test(String(cause));
    const advice = isFull
      ? 'Storage is full. Export a backup, then delete a project.'
      : 'Storage refused the write.';
    throw new Error(advice, { cause });
  }
}

const headFor = (generation: number): string => JSON.stringify({ version: STORAGE_VERSION, generation });

function parseHead(text: string | null): { version?: unknown; generation?: unknown } {
  try {
    return JSON.parse(text ?? '{}') ?? {};
  } catch {
    return {};
  }
}

/** Without a readable head, the projects can be trusted only if they are all of one generation. */
async function generationNamedBy(head: string | null, store: KeyValueStore): Promise<number> {
  const { version, generation } = parseHead(head);
  if (typeof version === 'number' && version > STORAGE_VERSION)
    throw new Error('A newer release saved this data.');
  if (Number.isInteger(generation)) return generation as number;
  const found = new Set((await allSlots(store)).map((slot) => slot.generation));
  if (found.size > 1) throw new Error('The index of projects is damaged.');
  return [...found][0] ?? 0;
}

export const currentGeneration = async (store: KeyValueStore): Promise<number> =>
  generationNamedBy(await store.get(HEAD_KEY), store);

/** The current generation, with a head written for it if there was none, so that later saves need not list keys. */
export async function writableGeneration(store: KeyValueStore): Promise<number> {
  const head = await store.get(HEAD_KEY);
  const generation = await generationNamedBy(head, store);
  if (head !== headFor(generation)) await writeOrRestore(store, HEAD_KEY, headFor(generation), head);
  return generation;
}

export async function removeGenerations(
  store: KeyValueStore,
  isStale: (generation: number) => boolean,
): Promise<void> {
  const keys = (await allSlots(store)).filter((slot) => isStale(slot.generation)).map((slot) => slot.key);
  if (keys.length > 0) await store.remove(keys);
}

/** Makes `documents`, by id, the whole of the data, or changes nothing. */
export async function commitGeneration(
  store: KeyValueStore,
  documents: ReadonlyMap<string, string>,
): Promise<void> {
  const current = await writableGeneration(store);
  const next = current + 1;
  // A failed head write may have reached the cache but not the disk. Settle it before anything is removed.
  await writeOrRestore(store, HEAD_KEY, headFor(current), headFor(current));
  await removeGenerations(store, (generation) => generation !== current);
  try {
    for (const [id, document] of documents) await writeOrRestore(store, keyOf(next, id), document, null);
  } catch (error) {
    await removeGenerations(store, (generation) => generation === next).catch(() => undefined);
    throw error;
  }
  await writeOrRestore(store, HEAD_KEY, headFor(next), headFor(current));
  // The import has happened. What cannot be removed now goes at the next launch.
  await removeGenerations(store, (generation) => generation !== next).catch(() => undefined);
}
