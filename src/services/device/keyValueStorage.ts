import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage/KeyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
