import AsyncStorage from '@react-native-async-storage/async-storage'

import type { PreferenceStore } from '../platform'

export const asyncStoragePreferences: PreferenceStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async clear() {
    // On iOS, AsyncStorage.clear rejects when nothing has been stored yet.
    const keys = await AsyncStorage.getAllKeys()
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },
}
