import { delMany, entries, get, setMany } from 'idb-keyval'

import type { SecureStorage, Storage } from '@/services/storage'

/** IndexedDB, because a large account's cache exceeds the quota of localStorage. */
export const storage: Storage = {
  getItem: async key => (await get<string>(key)) ?? null,
  listEntries: async keyPrefix =>
    (await entries<string, string>()).filter(([key]) => key.startsWith(keyPrefix)),
  setEntries: newEntries => setMany(newEntries.map(([key, value]) => [key, value])),
  removeEntries: keys => delMany(keys),
}

export const secureStorage: SecureStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
}
