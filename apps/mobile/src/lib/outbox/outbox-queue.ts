import { createStore } from 'zustand/vanilla'

import type { UserStorage } from '@/lib/user-storage'

import { dependsOnOperation, getHandler, type Operation } from './operations'
import type { OutboxEntry } from './types'

const KEY_PREFIX = 'outbox:'

export interface OutboxState {
  /** Omits suspended entries. */
  entries: OutboxEntry[]
}

function getStorageKey({ sequence }: OutboxEntry): string {
  return `${KEY_PREFIX}${sequence}`
}

function compareEntries(first: OutboxEntry, second: OutboxEntry): number {
  return first.sequence - second.sequence
}

export function suspendEntries(entries: OutboxEntry[], suspendedBy: number): OutboxEntry[] {
  return entries
    .filter(entry => entry.suspendedBy === undefined)
    .map(entry => ({ ...entry, suspendedBy, failure: undefined }))
}

export function resumeEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.map(entry => ({ ...entry, suspendedBy: undefined }))
}

/** The durable list of entries. Each change is stored before the state shows it. */
export class OutboxQueue {
  readonly store = createStore<OutboxState>(() => ({ entries: [] }))
  private storedEntries: OutboxEntry[] = []
  private lastSequence = 0

  constructor(private readonly storage: UserStorage) {}

  get entries(): OutboxEntry[] {
    return this.store.getState().entries
  }

  findEntry(sequence: number): OutboxEntry | undefined {
    return this.entries.find(entry => entry.sequence === sequence)
  }

  /** Includes suspended entries. */
  listDependentEntries({ operation }: OutboxEntry): OutboxEntry[] {
    return this.storedEntries.filter(entry => dependsOnOperation(entry.operation, operation))
  }

  listSuspendedEntries({ sequence }: OutboxEntry): OutboxEntry[] {
    return this.storedEntries.filter(entry => entry.suspendedBy === sequence)
  }

  async restoreEntries(): Promise<void> {
    const entries = await this.storage.listValues<OutboxEntry>(KEY_PREFIX)
    entries.sort(compareEntries)
    this.lastSequence = entries.at(-1)?.sequence ?? 0
    this.setEntries(entries)
  }

  /** Suspends the entries that `operations` supersede, in the same write. */
  appendOperations(operations: Operation[]): Promise<void> {
    const newEntries = operations.map(operation => ({ sequence: ++this.lastSequence, operation }))
    const supersededEntries = newEntries.flatMap(({ operation, sequence }) =>
      suspendEntries(this.listSupersededEntries(operation), sequence)
    )
    return this.upsertEntries([...newEntries, ...supersededEntries])
  }

  /** Replaces or inserts by sequence, in one write. */
  async upsertEntries(newEntries: OutboxEntry[]): Promise<void> {
    if (newEntries.length === 0) return
    await this.storage.setValues(
      Object.fromEntries(newEntries.map(entry => [getStorageKey(entry), entry]))
    )
    const entriesBySequence = new Map(
      [...this.storedEntries, ...newEntries].map(entry => [entry.sequence, entry])
    )
    this.setEntries([...entriesBySequence.values()].sort(compareEntries))
  }

  /** Also removes the entries that `entries` suspend, and returns all that it removed. */
  async removeEntries(entries: OutboxEntry[]): Promise<OutboxEntry[]> {
    const removedEntries = this.includeSuspendedEntries(entries)
    await this.storage.removeValues(removedEntries.map(getStorageKey))
    const sequences = new Set(removedEntries.map(({ sequence }) => sequence))
    this.setEntries(this.storedEntries.filter(entry => !sequences.has(entry.sequence)))
    return removedEntries
  }

  setFailure({ sequence }: OutboxEntry, failure: OutboxEntry['failure']): void {
    this.setEntries(
      this.storedEntries.map(entry => (entry.sequence === sequence ? { ...entry, failure } : entry))
    )
  }

  resetBackoffs(): void {
    this.setEntries(
      this.storedEntries.map(entry =>
        entry.failure
          ? { ...entry, failure: { ...entry.failure, attemptCount: 0, retryAt: 0 } }
          : entry
      )
    )
  }

  private listSupersededEntries(operation: Operation): OutboxEntry[] {
    const { supersedesOperation } = getHandler(operation)
    if (!supersedesOperation) return []
    return this.entries.filter(entry => supersedesOperation(operation, entry.operation))
  }

  private includeSuspendedEntries(entries: OutboxEntry[]): OutboxEntry[] {
    return entries.flatMap(entry => [
      ...this.includeSuspendedEntries(this.listSuspendedEntries(entry)),
      entry,
    ])
  }

  private setEntries(storedEntries: OutboxEntry[]): void {
    this.storedEntries = storedEntries
    this.store.setState({ entries: storedEntries.filter(entry => entry.suspendedBy === undefined) })
  }
}
