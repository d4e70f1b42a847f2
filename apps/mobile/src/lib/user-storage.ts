import type { Storage } from '@/services/storage'

// Raising it requires a migration of the stored cache and outbox.
const FORMAT_VERSION = 1

/** JSON values under keys that belong to one user. */
export class UserStorage {
  private readonly prefix: string

  constructor(
    private readonly storage: Storage,
    userId: string
  ) {
    this.prefix = `v${FORMAT_VERSION}:${userId}:`
  }

  async listValues<T>(keyPrefix: string): Promise<T[]> {
    const entries = await this.storage.listEntries(this.prefix + keyPrefix)
    return entries.map(([, value]) => JSON.parse(value) as T)
  }

  setValues(valuesByKey: Record<string, unknown>): Promise<void> {
    return this.storage.setEntries(
      Object.entries(valuesByKey).map(([key, value]) => [this.prefix + key, JSON.stringify(value)])
    )
  }

  removeValues(keys: string[]): Promise<void> {
    return this.storage.removeEntries(keys.map(key => this.prefix + key))
  }

  async removeAllValues(): Promise<void> {
    const entries = await this.storage.listEntries(this.prefix)
    await this.storage.removeEntries(entries.map(([key]) => key))
  }
}
