import type { KeyValueStore } from '../services';

/** Every key of the app's with its value, as JSON, for when nothing else can get the data out. */
export async function rawTextOf(store: KeyValueStore): Promise<string> {
  const keys = (await store.keys()).filter((key) => key.startsWith('temari:'));
  const entries = await Promise.all(keys.map(async (key) => [key, await store.get(key).catch(() => null)]));
  return JSON.stringify(Object.fromEntries(entries), null, 2);
}
