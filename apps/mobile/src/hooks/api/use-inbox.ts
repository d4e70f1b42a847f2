import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'

import { useQueuedOperations } from '@/hooks/use-outbox'
import { getResponseData } from '@/lib/api/client'
import { queryKeys } from '@/lib/cache/query-keys'
import type { InboxThread } from '@/lib/messages'
import { isPetOperation } from '@/lib/pets/apply-operations'
import { useSession } from '@/providers/SessionProvider'

/** Returns the user's threads, without those of a pet whose deletion is queued. */
export function useInbox({ refetchOnMount = false } = {}): UseQueryResult<InboxThread[]> {
  const { api } = useSession()
  const operations = useQueuedOperations(isPetOperation)
  const omitDeletedThreads = useCallback(
    (threads: InboxThread[]) => {
      const deletedPetIds = operations
        .filter(({ type }) => type === 'deletePet')
        .map(({ petId }) => petId)
      return threads.filter(
        thread => thread.viewerRole === 'finder' || !deletedPetIds.includes(thread.petId)
      )
    },
    [operations]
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
