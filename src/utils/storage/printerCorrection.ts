import type { KeyValueStore } from '../services';
import { isCorrectable } from '../strip/correction';
import type { Paper } from '../strip/paper';
import { writeOrRestore } from './writeKey';

// A correction belongs to this device's printer, so it is kept apart from projects and out of backups.

const keyOf = (paper: Paper): string => `temari:printer:${paper}`;

export async function loadCorrection(store: KeyValueStore, paper: Paper): Promise<number> {
  const scale = Number(await store.get(keyOf(paper)));
  return isCorrectable(scale) ? scale : 1;
}

export const saveCorrection = (store: KeyValueStore, paper: Paper, scale: number): Promise<void> =>
  writeOrRestore(store, keyOf(paper), scale === 1 ? null : String(scale));
