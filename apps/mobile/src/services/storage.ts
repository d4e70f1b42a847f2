export type StorageEntry = readonly [key: string, value: string]

export interface Storage {
  getItem: (key: string) => Promise<string | null>
  /** Returns the keys that start with `keyPrefix`, without reading their values. */
  listKeys: (keyPrefix: string) => Promise<string[]>
  /** Returns the entries whose key starts with `keyPrefix`, in no particular order. */
  listEntries: (keyPrefix: string) => Promise<StorageEntry[]>
  setEntries: (entries: StorageEntry[]) => Promise<void>
  removeEntries: (keys: string[]) => Promise<void>
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}
