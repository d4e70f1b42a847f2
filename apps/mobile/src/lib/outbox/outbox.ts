import type { StoreApi } from 'zustand/vanilla'

import { dependsOnOperation, getHandler, type Operation } from './operations'
import type { OutboxQueue, OutboxState } from './outbox-queue'
import { buildFailure, isRejection, selectNextEntry } from './scheduling'
import type { OperationContext, OutboxEntry } from './types'

/** Sends queued operations one at a time, until the server confirms or rejects each. */
export class Outbox {
  private isStopped = false
  private isFlushing = false
  private flushPromise = Promise.resolve()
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
    const supersededEntries = this.queue.entries.filter(entry =>
      operations.some(operation =>
        getHandler(operation).supersedesOperation?.(operation, entry.operation)
      )
    )
    await this.queue.appendOperations(operations)
    await this.removeEntries(supersededEntries)
    void this.flush()
  }

  /** Drops `entry` and the entries that cannot succeed without it. */
  async discardEntry(entry: OutboxEntry): Promise<void> {
    await this.removeEntries([entry, ...this.listDependentEntries(entry)])
    void this.flush()
  }

  /** Ends every backoff. Resolves when nothing more can be sent for now. */
  retryNow(): Promise<void> {
    for (const entry of this.queue.entries) {
      if (entry.failure) this.queue.setFailure(entry, { ...entry.failure, retryAt: 0 })
    }
    return this.flush()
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
        await this.sendEntry(entry).catch((error: unknown) =>
          this.queue.setFailure(entry, buildFailure(entry, error, Date.now()))
        )
      }
    } finally {
      this.isFlushing = false
    }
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
        this.store.setState({ progress: { sequence, fraction } })
      )
      // After a stop, the storage keys may belong to the next session's outbox.
      if (!this.isStopped) await this.removeEntries([entry])
    } catch (error) {
      if (!isRejection(error)) throw error
      await this.rejectEntry(entry, error.body.message)
    } finally {
      if (this.store.getState().progress) this.store.setState({ progress: null })
    }
  }

  private async rejectEntry(entry: OutboxEntry, reason: string): Promise<void> {
    const isStillQueued = this.queue.entries.some(({ sequence }) => sequence === entry.sequence)
    if (this.isStopped || !isStillQueued) return
    await this.queue.rejectEntry(entry, reason)
    await this.removeEntries(this.listDependentEntries(entry))
  }

  private listDependentEntries({ operation }: OutboxEntry): OutboxEntry[] {
    return this.queue.entries.filter(entry => dependsOnOperation(entry.operation, operation))
  }

  private async removeEntries(entries: OutboxEntry[]): Promise<void> {
    await this.queue.removeEntries(entries)
    for (const { operation } of entries) {
      getHandler(operation).releaseResources?.(operation, this.context)
    }
  }
}
