import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import { queryKeys } from '@/lib/cache/query-keys'
import type { InboxThread } from '@/lib/messages'
import { useSession } from '@/providers/SessionProvider'

export function useInbox({ refetchOnMount = false } = {}): UseQueryResult<InboxThread[]> {
  const { api } = useSession()
  return useQuery({
    queryKey: queryKeys.inbox,
    queryFn: async () => (await getResponseData(api.GET('/inbox'))).items,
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
