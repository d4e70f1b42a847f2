import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { Operation } from '@/lib/outbox/operations'
import type { OutboxState } from '@/lib/outbox/outbox-queue'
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
