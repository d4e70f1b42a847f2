import { delMany, get, getMany, keys as getAllKeys, setMany } from 'idb-keyval'

import type { SecureStorage, Storage } from '@/services/storage'

async function listKeys(keyPrefix: string): Promise<string[]> {
  return (await getAllKeys<string>()).filter(key => key.startsWith(keyPrefix))
}

/** IndexedDB, because a large account's cache exceeds the quota of localStorage. */
export const storage: Storage = {
  getItem: async key => (await get<string>(key)) ?? null,
  listKeys,
  listEntries: async keyPrefix => {
    const keys = await listKeys(keyPrefix)
    const values = await getMany<string | undefined>(keys)
    return keys.flatMap((key, index) => {
      const value = values[index]
      return value === undefined ? [] : [[key, value] as const]
    })
  },
  setEntries: newEntries => setMany(newEntries.map(([key, value]) => [key, value])),
  removeEntries: keys => delMany(keys),
}

export const secureStorage: SecureStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
}
