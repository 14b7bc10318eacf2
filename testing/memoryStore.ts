import type { KeyValueStore } from '../src/utils/services';

/** A repository over this is the in-memory repository that tests use. */
export const createMemoryStore = (entries = new Map<string, string>()): KeyValueStore => ({
  keys: async () => [...entries.keys()],
  get: async (key) => entries.get(key) ?? null,
  set: async (key, value) => void entries.set(key, value),
  remove: async (keys) => keys.forEach((key) => entries.delete(key)),
});
