import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services';

export const asyncStore: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
