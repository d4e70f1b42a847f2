import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useQueuedOperations } from '@/hooks/use-outbox'
import { getResponseData } from '@/lib/api/client'
import { queryKeys } from '@/lib/cache/query-keys'
import type { InboxThread } from '@/lib/messaging/threads'
import type { Operation } from '@/lib/outbox/operations'
import { useSession } from '@/providers/SessionProvider'

function isPetDeletion(
  operation: Operation
): operation is Extract<Operation, { type: 'deletePet' }> {
  return operation.type === 'deletePet'
}

/** Returns the user's threads, without those of a pet whose deletion is queued. */
export function useInbox({ refetchOnMount = false } = {}): UseQueryResult<InboxThread[]> {
  const { api } = useSession()
  const deletions = useQueuedOperations(isPetDeletion)
  const omitDeletedThreads = useCallback(
    (threads: InboxThread[]) =>
      threads.filter(
        thread =>
          thread.viewerRole === 'finder' || !deletions.some(({ petId }) => petId === thread.petId)
      ),
    [deletions]
  )
  return useQuery({
    queryKey: queryKeys.inbox,
    queryFn: async () => (await getResponseData(api.GET('/inbox'))).items,
    select: omitDeletedThreads,
    // useLiveUpdates keeps it current, so a mounting pet card need not refetch it.
    refetchOnMount: query => refetchOnMount || query.state.dataUpdatedAt === 0,
  })
}

/** Counts the unread messages about one of the user's pets, or all if `petId` is omitted. */
export function useUnreadCount(petId?: string): number {
  const { data: threads = [] } = useInbox()
  return threads
    .filter(thread => !petId || (thread.viewerRole === 'owner' && thread.petId === petId))
    .reduce((total, thread) => total + thread.unreadCount, 0)
}
