import { createStore } from 'zustand/vanilla'

import type { UserStorage } from '@/lib/user-storage'

import type { Operation } from './operations'
import type { OutboxEntry } from './types'

const KEY_PREFIX = 'outbox:'

export interface OutboxState {
  entries: OutboxEntry[]
}

function getStorageKey({ sequence }: OutboxEntry): string {
  return `${KEY_PREFIX}${sequence}`
}

function compareEntries(first: OutboxEntry, second: OutboxEntry): number {
  return first.sequence - second.sequence
}

/** The durable list of entries. Each change is stored before the state shows it. */
export class OutboxQueue {
  readonly store = createStore<OutboxState>(() => ({ entries: [] }))
  private lastSequence = 0

  constructor(private readonly storage: UserStorage) {}

  get entries(): OutboxEntry[] {
    return this.store.getState().entries
  }

  findEntry(sequence: number): OutboxEntry | undefined {
    return this.entries.find(entry => entry.sequence === sequence)
  }

  async restoreEntries(): Promise<void> {
    const entries = await this.storage.listValues<OutboxEntry>(KEY_PREFIX)
    entries.sort(compareEntries)
    const allEntries = entries.flatMap(entry => [entry, ...(entry.dependentEntries ?? [])])
    this.lastSequence = Math.max(0, ...allEntries.map(({ sequence }) => sequence))
    this.store.setState({ entries })
  }

  async appendOperations(operations: Operation[]): Promise<void> {
    const newEntries = operations.map(operation => ({ sequence: ++this.lastSequence, operation }))
    await this.storeEntries(newEntries)
    this.store.setState({ entries: [...this.entries, ...newEntries] })
  }

  async removeEntries(removedEntries: OutboxEntry[]): Promise<void> {
    if (removedEntries.length === 0) return
    await this.storage.removeValues(removedEntries.map(getStorageKey))
    const sequences = new Set(removedEntries.map(({ sequence }) => sequence))
    this.store.setState({ entries: this.entries.filter(entry => !sequences.has(entry.sequence)) })
  }

  /** Replaces or inserts by sequence, in one write. */
  async upsertEntries(newEntries: OutboxEntry[]): Promise<void> {
    await this.storeEntries(newEntries)
    const entriesBySequence = new Map(
      [...this.entries, ...newEntries].map(entry => [entry.sequence, entry])
    )
    this.store.setState({ entries: [...entriesBySequence.values()].sort(compareEntries) })
  }

  setFailure(entry: OutboxEntry, failure: OutboxEntry['failure']): void {
    this.replaceEntry({ ...entry, failure })
  }

  resetBackoffs(): void {
    this.store.setState({
      entries: this.entries.map(entry =>
        entry.failure
          ? { ...entry, failure: { ...entry.failure, attemptCount: 0, retryAt: 0 } }
          : entry
      ),
    })
  }

  private replaceEntry(newEntry: OutboxEntry): void {
    this.store.setState({
      entries: this.entries.map(entry => (entry.sequence === newEntry.sequence ? newEntry : entry)),
    })
  }

  private storeEntries(entries: OutboxEntry[]): Promise<void> {
    return this.storage.setValues(
      Object.fromEntries(entries.map(entry => [getStorageKey(entry), entry]))
    )
  }
}
