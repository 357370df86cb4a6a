import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage/KeyValueStorage';

export const keyValueStorage: KeyValueStorage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    // On Android, multiRemove rejects an empty list.
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
