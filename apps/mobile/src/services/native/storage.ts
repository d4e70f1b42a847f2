import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Storage } from '@/services/storage'

export const storage: Storage = {
  getItem: key => AsyncStorage.getItem(key),
  listEntries: async keyPrefix => {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix))
    const entries = await AsyncStorage.multiGet(keys)
    return entries.flatMap(([key, value]) => (value === null ? [] : [[key, value] as const]))
  },
  // AsyncStorage rejects an empty batch.
  setEntries: async entries => {
    if (entries.length > 0) await AsyncStorage.multiSet(entries)
  },
  removeEntries: async keys => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys)
  },
}
