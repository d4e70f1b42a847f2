import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query'

import type { UserStorage } from '@/lib/user-storage'

import { PERSISTED_KEY_ROOTS } from './query-keys'

const KEY_PREFIX = 'query:'

interface StoredQuery {
  queryKey: QueryKey
  data: unknown
}

/** Mirrors the query cache to storage, one key per query, since Android limits a key's size. */
export class PersistedCache {
  private readonly storedDataByKey = new Map<string, unknown>()
  private unsubscribe?: () => void

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: UserStorage
  ) {}

  /** Restores the stored queries, then stores each later change. */
  async start(): Promise<void> {
    for (const { queryKey, data } of await this.storage.listValues<StoredQuery>(KEY_PREFIX)) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 })
      this.storedDataByKey.set(KEY_PREFIX + hashKey(queryKey), data)
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type !== 'updated' && type !== 'removed') return
      // The server still has this data, and the query's next update repeats the write.
      this.persistQuery(query.queryKey as QueryKey).catch(() => undefined)
    })
  }

  stop(): void {
    this.unsubscribe?.()
    this.unsubscribe = undefined
  }

  /** Writes a change that the server confirmed, and resolves once it is stored. */
  async updateQuery<T>(queryKey: QueryKey, update: (data: T | undefined) => T): Promise<void> {
    const filter = { queryKey, exact: true }
    const wasFetching = this.queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching'
    // A read that started before the change would overwrite it with older data.
    if (wasFetching) await this.queryClient.cancelQueries(filter)
    this.queryClient.setQueryData<T>(queryKey, update)
    if (wasFetching) void this.queryClient.refetchQueries(filter)
    await this.persistQuery(queryKey)
  }

  removeQueries(keyPrefix: QueryKey): void {
    this.queryClient.removeQueries({ queryKey: keyPrefix })
  }

  private async persistQuery(queryKey: QueryKey): Promise<void> {
    // A response that arrives after sign-out must not restore the erased data.
    const isStopped = !this.unsubscribe
    if (isStopped || !PERSISTED_KEY_ROOTS.includes(queryKey[0])) return
    const key = KEY_PREFIX + hashKey(queryKey)
    const data = this.queryClient.getQueryData(queryKey)
    if (this.storedDataByKey.get(key) === data) return

    if (data === undefined) await this.storage.removeValues([key])
    else await this.storage.setValues({ [key]: { queryKey, data } })
    this.storedDataByKey.set(key, data)
  }
}
