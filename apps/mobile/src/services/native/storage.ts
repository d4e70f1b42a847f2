import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Storage } from '@/services/storage'

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix))
}

export const storage: Storage = {
  getItem: key => AsyncStorage.getItem(key),
  listKeys,
  listEntries: async keyPrefix => {
    const entries = await AsyncStorage.multiGet(await listKeys(keyPrefix))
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
