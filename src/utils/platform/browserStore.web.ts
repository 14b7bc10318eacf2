import type { KeyValueStore } from '../services';
import { asyncStore } from './asyncStore';
import { noteWrite, withLock } from './lock.web';

/** localStorage, which other windows share. */
export const browserStore: KeyValueStore = {
  ...asyncStore,
  set: (key, value) => asyncStore.set(key, value).then(noteWrite),
  remove: (keys) => asyncStore.remove(keys).then(noteWrite),
  withLock,
  watch: (onChange) => {
    const listener = (event: StorageEvent): void => onChange(event.key);
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
