import type { ApiClient } from '@/lib/api/client'
import type { PersistedCache } from '@/lib/cache/persisted-cache'
import type { PhotoFileService } from '@/services/photos'

import type { Operation } from './operations'

export interface OutboxEntry {
  /** Increases in the order of enqueueing. */
  sequence: number
  operation: Operation
  /** The server's reason. A rejected entry stays, unsent, until it is retried or discarded. */
  rejection?: string
  /** Stored with a rejection, whose cause may be that the pet no longer exists. */
  petName?: string
  /**
   * The sequence of a rejected prerequisite, or of an entry that supersedes this one.
   * A suspended entry stays stored, but is neither shown nor sent.
   */
  suspendedBy?: number
  /** Not stored, so a restart retries at once. */
  failure?: { cause: 'network' | 'server'; attemptCount: number; retryAt: number }
}

export interface OperationContext {
  api: ApiClient
  cache: PersistedCache
  photoFiles: PhotoFileService
  userId: string
}

export interface OperationHandler<T> {
  /** Sends the request and writes its result to the cache. Must be safe to repeat. */
  sendOperation: (
    operation: T,
    context: OperationContext,
    onProgress: (fraction: number) => void
  ) => Promise<void>
  /** Returns the text for the list of unsent changes. */
  describeOperation: (operation: T) => string
  /** Lets later edits go first. Such operations keep their order among themselves. */
  isLowPriority?: boolean
  /** Discarding the operation resumes the operations that it superseded. */
  isDeletion?: boolean
  getCreatedId?: (operation: T) => string
  /** Returns the ids of rows, besides the pet, that must exist before the operation is sent. */
  getRequiredIds?: (operation: T) => (string | null | undefined)[]
  /** Returns true if `operation` makes it pointless to send `earlierOperation`. */
  supersedesOperation?: (operation: T, earlierOperation: Operation) => boolean
  /** Runs after the operation has left the outbox, whether or not it was sent. */
  releaseResources?: (operation: T, context: OperationContext) => void
}
