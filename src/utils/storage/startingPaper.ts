import type { KeyValueStore } from '../services';
import { PAPERS, paperOfRegion, type Paper } from '../strip/paper';
import { writeOrRestore } from './writeKey';

const KEY = 'temari:paper';

/** The paper last chosen on this device, or else the region's. Unreadable storage counts as no choice. */
export async function loadStartingPaper(store: KeyValueStore, region: string | null): Promise<Paper> {
  const stored = await store.get(KEY).catch(() => null);
  return PAPERS.find((paper) => paper === stored) ?? paperOfRegion(region);
}

export const rememberPaper = (store: KeyValueStore, paper: Paper): Promise<void> =>
  writeOrRestore(store, KEY, paper);
