import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query'

import type { UserStorage } from '@/lib/user-storage'

import { removeOrphanedQueries } from './orphaned-queries'
import { PERSISTED_KEY_ROOTS } from './query-keys'
import { QueryStorage } from './query-storage'

// Equals no query's data, so the write after a failed one is never skipped.
const UNKNOWN_DATA = Symbol('unknown data')

interface QueryWrite {
  data: unknown
  completion: Promise<void>
}

/** Mirrors the query cache to storage. */
export class PersistedCache {
  private readonly lastWriteByKey = new Map<string, QueryWrite>()
  private readonly storage: QueryStorage
  private unsubscribe?: () => void

  constructor(
    private readonly queryClient: QueryClient,
    userStorage: UserStorage
  ) {
    this.storage = new QueryStorage(userStorage)
  }

  /** Restores the stored queries, then stores each later change. */
  async start(): Promise<void> {
    for (const { queryKey, data } of await this.storage.listQueries()) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt: 0 })
      this.lastWriteByKey.set(hashKey(queryKey), { data, completion: Promise.resolve() })
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' && event.type !== 'removed') return
      // The server still has this data, and the query's next update repeats the write.
      this.persistQuery(event.query.queryKey as QueryKey).catch(() => undefined)
      removeOrphanedQueries(this.queryClient, event)
    })
  }

  stop(): void {
    this.unsubscribe?.()
    this.unsubscribe = undefined
  }

  getQueryData<T>(queryKey: QueryKey): T | undefined {
    return this.queryClient.getQueryData<T>(queryKey)
  }

  /** Fetches the query unless it is cached. */
  async ensureQuery<T>(query: { queryKey: QueryKey; queryFn: () => Promise<T> }): Promise<void> {
    await this.queryClient.ensureQueryData(query)
  }

  /**
   * Writes a change that the server confirmed, and resolves once it is stored.
   * If `update` returns undefined, the query is left as it is.
   */
  async updateQuery<T>(
    queryKey: QueryKey,
    update: (data: T | undefined) => T | undefined
  ): Promise<void> {
    const wasCached = this.getQueryData(queryKey) !== undefined
    const filter = { queryKey, exact: true }
    const wasFetching = this.queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching'
    // A read that started before the change would overwrite it with older data.
    if (wasFetching) await this.queryClient.cancelQueries(filter)
    this.queryClient.setQueryData<T>(queryKey, update)
    // Without cached data, `update` can only have produced part of the query's result.
    if (wasFetching || !wasCached) void this.queryClient.refetchQueries(filter)
    await this.persistQuery(queryKey)
  }

  invalidateQueries(keyPrefix: QueryKey): void {
    void this.queryClient.invalidateQueries({ queryKey: keyPrefix })
  }

  removeQueries(keyPrefix: QueryKey): void {
    this.queryClient.removeQueries({ queryKey: keyPrefix })
  }

  private async persistQuery(queryKey: QueryKey): Promise<void> {
    // A response that arrives after sign-out must not restore the erased data.
    const isStopped = !this.unsubscribe
    if (isStopped || !PERSISTED_KEY_ROOTS.includes(queryKey[0])) return
    const key = hashKey(queryKey)
    const data = this.queryClient.getQueryData(queryKey)
    const lastWrite = this.lastWriteByKey.get(key)
    if (lastWrite?.data === data) return lastWrite?.completion

    const completion = this.storage.writeQuery(queryKey, data)
    const write: QueryWrite = { data, completion }
    this.lastWriteByKey.set(key, write)
    try {
      await completion
    } catch (error) {
      write.data = UNKNOWN_DATA
      throw error
    }
  }
}
