import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { Operation } from '@/lib/outbox/operations'
import type { OutboxState } from '@/lib/outbox/outbox-queue'
import type { OutboxEntry } from '@/lib/outbox/types'
import { findUploadEntry } from '@/lib/outbox/upload-index'
import { useSession } from '@/providers/SessionProvider'

export function useOutboxState<T>(selectValue: (state: OutboxState) => T): T {
  return useStore(useSession().outbox.store, useShallow(selectValue))
}

/** Returns the matching operations that the server has neither confirmed nor rejected. */
export function useQueuedOperations<T extends Operation>(
  isMatch: (operation: Operation) => operation is T
): T[] {
  return useOutboxState(({ entries }) =>
    entries
      .filter(entry => !entry.rejection)
      .map(entry => entry.operation)
      .filter(isMatch)
  )
}

/** Returns the photo's upload while it is queued or rejected. */
export function useUploadEntry(photoId: string | null): OutboxEntry | undefined {
  return useOutboxState(({ entries }) => (photoId ? findUploadEntry(entries, photoId) : undefined))
}

/** Returns the fraction of `entry` that is sent, or null unless it is being uploaded. */
export function useUploadProgress({ sequence }: OutboxEntry): number | null {
  return useStore(useSession().outbox.progressStore, progress =>
    progress?.sequence === sequence ? progress.fraction : null
  )
}
