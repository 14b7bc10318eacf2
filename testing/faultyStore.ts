import type { KeyValueStore } from '../src/utils/services';
import { createMemoryStore } from './memoryStore';

export const FAULTS = ['fails', 'fails but caches', 'dies', 'dies just after'] as const;

/** Counts every write, each key of a removal too, and goes wrong at the one numbered `failAt`. */
export function faultyStore(
  disk: Map<string, string>,
  failAt: number,
  fault: (typeof FAULTS)[number],
): KeyValueStore & { hasFaulted: () => boolean } {
  let writes = 0;
  function write(apply: () => void): void {
    const turn = writes++;
    const isApplied = {
      fails: turn !== failAt,
      'fails but caches': true,
      dies: turn < failAt,
      'dies just after': turn <= failAt,
    }[fault];
    if (isApplied) apply();
    if (fault.startsWith('dies') ? turn >= failAt : turn === failAt) throw new Error('Simulated');
  }
  return {
    ...createMemoryStore(disk),
    set: async (key, value) => write(() => disk.set(key, value)),
    remove: async (keys) => keys.forEach((key) => write(() => disk.delete(key))),
    hasFaulted: () => writes > failAt,
  };
}
