import type { KeyValueStore } from '../services';
import { StorageFailure } from './storageFailure';

function failWrite(cause: unknown): never {
  throw new StorageFailure({ code: /quota|full|space/i.test(String(cause)) ? 'full' : 'refused' }, cause);
}

export const readKey = (store: KeyValueStore, key: string): Promise<string | null> =>
  store.get(key).catch((cause) => Promise.reject(new StorageFailure({ code: 'unreadable' }, cause)));

export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await store.remove(keys).catch(failWrite);
}

/**
 * Writes a key, or with null removes it, or throws a `StorageFailure`. The old value is then put back,
 * because iOS keeps a failed write in its cache and flushes it later. Pass it where it is already known.
 */
export async function writeOrRestore(
  store: KeyValueStore,
  key: string,
  value: string | null,
  known?: string | null,
): Promise<void> {
  const put = (text: string | null): Promise<void> =>
    text === null ? store.remove([key]) : store.set(key, text);
  const old = known === undefined ? await readKey(store, key) : known;
  await put(value).catch(async (cause) => {
    await put(old).catch(() => undefined);
    failWrite(cause);
  });
}
