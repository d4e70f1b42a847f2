import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Pet } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'

import { getHandler, type Operation } from './operations'
import { resumeEntries, suspendEntries, type OutboxQueue, type OutboxState } from './outbox-queue'
import { buildFailure, isRejection, selectNextEntry } from './scheduling'
import type { OperationContext, OutboxEntry } from './types'

/** The entry that is being uploaded, and the fraction of it that is sent. */
type Progress = { sequence: number; fraction: number } | null

/** Sends queued operations one at a time, until the server confirms or rejects each. */
export class Outbox {
  /** Apart from `store`, so that a progress event makes no subscriber scan the entries. */
  readonly progressStore = createStore<Progress>(() => null)
  private isStopped = false
  private isFlushing = false
  private flushPromise = Promise.resolve()
  private lastQueueChange = Promise.resolve()
  private retryTimeoutId?: ReturnType<typeof setTimeout>

  constructor(
    private readonly queue: OutboxQueue,
    private readonly context: OperationContext
  ) {}

  get store(): StoreApi<OutboxState> {
    return this.queue.store
  }

  async start(): Promise<void> {
    await this.queue.restoreEntries()
    void this.flush()
  }

  stop(): void {
    this.isStopped = true
    clearTimeout(this.retryTimeoutId)
  }

  /** Resolves once `operations` are stored on the device. */
  async enqueueOperations(operations: Operation[]): Promise<void> {
    await this.changeQueue(() => this.queue.appendOperations(operations))
    void this.flush()
  }

  listDependentEntries(entry: OutboxEntry): OutboxEntry[] {
    return this.queue.listDependentEntries(entry)
  }

  /** Drops `entry` and its dependents. The changes that a discarded delete superseded resume. */
  async discardEntry(entry: OutboxEntry): Promise<void> {
    await this.changeQueue(async () => {
      // If it was sent while the user was confirming, its dependents are still valid.
      if (!this.queue.findEntry(entry.sequence)) return
      if (getHandler(entry.operation).isDeletion)
        await this.queue.upsertEntries(resumeEntries(this.queue.listSuspendedEntries(entry)))
      await this.removeEntries([...this.listDependentEntries(entry), entry])
      // An attempt whose response was lost may have changed the server's rows.
      if (entry.failure) this.refetchPet(entry.operation.petId)
    })
    void this.flush()
  }

  /** Sends a failed or rejected entry again. */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    const { sequence, operation } = entry
    await this.changeQueue(async () => {
      if (!this.queue.findEntry(sequence)?.rejection) return
      const dependentEntries = resumeEntries(this.queue.listSuspendedEntries(entry))
      await this.queue.upsertEntries([...dependentEntries, { sequence, operation }])
    })
    await this.retryNow()
  }

  /** Ends every backoff. Resolves when nothing more can be sent for now. */
  retryNow(): Promise<void> {
    this.queue.resetBackoffs()
    return this.flush()
  }

  /** Runs changes one at a time, so that none writes back an entry that another is removing. */
  private changeQueue(applyChange: () => Promise<void>): Promise<void> {
    const change = this.lastQueueChange.then(() => {
      // The storage keys may now belong to the next session's outbox.
      if (this.isStopped) throw new Error('Cannot change the queue: the outbox is stopped')
      return applyChange()
    })
    this.lastQueueChange = change.catch(() => undefined)
    return change
  }

  private flush(): Promise<void> {
    if (!this.isFlushing) this.flushPromise = this.sendDueEntries()
    return this.flushPromise
  }

  private async sendDueEntries(): Promise<void> {
    this.isFlushing = true
    clearTimeout(this.retryTimeoutId)
    try {
      while (!this.isStopped) {
        const now = Date.now()
        const entry = selectNextEntry(this.queue.entries, now)
        if (!entry) return this.scheduleRetry(now)
        await this.sendEntry(entry).catch((error: unknown) => this.recordFailure(entry, error))
      }
    } finally {
      this.isFlushing = false
    }
  }

  private recordFailure({ sequence }: OutboxEntry, error: unknown): void {
    // During the request, the entry may have been removed or had its backoff reset.
    const entry = this.queue.findEntry(sequence)
    if (entry) this.queue.setFailure(entry, buildFailure(entry, error, Date.now()))
  }

  private scheduleRetry(now: number): void {
    const retryTimes = this.queue.entries.flatMap(({ failure }) =>
      failure && failure.retryAt > now ? [failure.retryAt] : []
    )
    if (retryTimes.length === 0) return
    this.retryTimeoutId = setTimeout(() => void this.flush(), Math.min(...retryTimes) - now)
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { sequence, operation } = entry
    try {
      await getHandler(operation).sendOperation(operation, this.context, fraction =>
        this.progressStore.setState({ sequence, fraction })
      )
      await this.changeQueue(() => this.removeEntries([entry]))
    } catch (error) {
      if (!isRejection(error)) throw error
      await this.changeQueue(() => this.rejectEntry(entry, error.body.message))
    } finally {
      this.progressStore.setState(null)
    }
  }

  private async rejectEntry(entry: OutboxEntry, rejection: string): Promise<void> {
    const { sequence, operation } = entry
    if (!this.queue.findEntry(sequence)) return
    const pets = this.context.cache.getQueryData<Pet[]>(queryKeys.pets)
    const petName = pets?.find(({ id }) => id === operation.petId)?.name
    const dependentEntries = suspendEntries(this.listDependentEntries(entry), sequence)
    await this.queue.upsertEntries([
      { sequence, operation, rejection, petName },
      ...dependentEntries,
    ])
    // The usual cause is a row that another device deleted, which the cache still holds.
    this.refetchPet(operation.petId)
  }

  private refetchPet(petId: string): void {
    this.context.cache.invalidateQueries(queryKeys.pets)
    this.context.cache.invalidateQueries(queryKeys.petData(petId))
  }

  private async removeEntries(entries: OutboxEntry[]): Promise<void> {
    for (const { operation } of await this.queue.removeEntries(entries)) {
      getHandler(operation).releaseResources?.(operation, this.context)
    }
  }
}
