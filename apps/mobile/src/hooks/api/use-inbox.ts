import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { useSession } from '@/providers/SessionProvider'

export function useInbox(): UseQueryResult<Schemas['InboxThreadResponse'][]> {
  const { api } = useSession()
  return useQuery({
    queryKey: queryKeys.inbox,
    queryFn: async () => (await getResponseData(api.GET('/inbox'))).items,
    // useLiveUpdates keeps it current, so a mounting pet card need not refetch it.
    refetchOnMount: query => query.state.dataUpdatedAt === 0,
  })
}

/** Counts the unread messages about one pet, or all of them if `petId` is omitted. */
export function useUnreadCount(petId?: string): number {
  const { data: threads = [] } = useInbox()
  return threads
    .filter(thread => petId === undefined || thread.petId === petId)
    .reduce((total, thread) => total + thread.unreadCount, 0)
}
