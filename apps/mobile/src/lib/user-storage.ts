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

  /** Reads each value separately, and omits those that cannot be read or parsed. */
  async listReadableValues<T>(keyPrefix: string): Promise<T[]> {
    const keys = await this.storage.listKeys(this.prefix + keyPrefix)
    const values = await Promise.all(keys.map(key => this.readValue<T>(key).catch(() => null)))
    return values.filter(value => value !== null)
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
    await this.storage.removeEntries(await this.storage.listKeys(this.prefix))
  }

  private async readValue<T>(prefixedKey: string): Promise<T | null> {
    const json = await this.storage.getItem(prefixedKey)
    return json === null ? null : (JSON.parse(json) as T)
  }
}
