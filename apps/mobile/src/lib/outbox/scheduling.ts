import { ApiError, NetworkError } from '@/lib/api/errors'

import { dependsOnOperation, getHandler } from './operations'
import type { OutboxEntry } from './types'

const MIN_BACKOFF_MS = 1000
const MAX_BACKOFF_MS = 60_000
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

/**
 * Selects edits in order, ahead of uploads, except for an upload that the next edit needs.
 * An entry in backoff blocks only the entries of its own pet.
 */
export function selectNextEntry(entries: OutboxEntry[], now: number): OutboxEntry | undefined {
  const blockedPetIds = new Set(
    entries
      .filter(({ failure }) => failure && failure.retryAt > now)
      .map(({ operation }) => operation.petId)
  )
  function isDue({ rejection, operation }: OutboxEntry): boolean {
    return !rejection && !blockedPetIds.has(operation.petId)
  }

  const edit = entries.find(entry => isDue(entry) && !getHandler(entry.operation).isLowPriority)
  if (!edit) return entries.find(isDue)
  // A prerequisite always precedes `edit`, so the search ends there.
  return entries.find(
    entry => entry === edit || (isDue(entry) && dependsOnOperation(edit.operation, entry.operation))
  )
}

export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  )
}

export function buildFailure(
  entry: OutboxEntry,
  error: unknown,
  now: number
): OutboxEntry['failure'] {
  const previousAttemptCount = entry.failure?.attemptCount ?? 0
  return {
    cause: error instanceof NetworkError ? 'network' : 'server',
    attemptCount: previousAttemptCount + 1,
    retryAt: now + Math.min(MIN_BACKOFF_MS * 2 ** previousAttemptCount, MAX_BACKOFF_MS),
  }
}
