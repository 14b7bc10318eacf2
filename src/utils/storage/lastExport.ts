import { date } from '../project/fields';
import type { KeyValueStore } from '../services';
import { writeOrRestore } from './writeKey';

const KEY = 'temari:exported';

/** When a backup was last handed to the system. Unreadable storage counts as never. */
export const loadLastExport = async (store: KeyValueStore): Promise<string | null> =>
  date.safeParse(await store.get(KEY).catch(() => null)).data ?? null;

export const saveLastExport = (store: KeyValueStore, exportedAt: string): Promise<void> =>
  writeOrRestore(store, KEY, exportedAt);
