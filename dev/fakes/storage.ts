import type { SecureStorage, Storage, StorageEntry } from '@/services/storage'

export class InMemoryStorage implements Storage, SecureStorage {
  readonly values = new Map<string, string>()

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null)
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setEntries([[key, value]])
  }

  removeItem(key: string): Promise<void> {
    return this.removeEntries([key])
  }

  listKeys(keyPrefix: string): Promise<string[]> {
    return Promise.resolve([...this.values.keys()].filter(key => key.startsWith(keyPrefix)))
  }

  listEntries(keyPrefix: string): Promise<StorageEntry[]> {
    return Promise.resolve([...this.values].filter(([key]) => key.startsWith(keyPrefix)))
  }

  setEntries(entries: StorageEntry[]): Promise<void> {
    for (const [key, value] of entries) this.values.set(key, value)
    return Promise.resolve()
  }

  removeEntries(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key)
    return Promise.resolve()
  }
}
