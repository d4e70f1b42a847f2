import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { useSession } from '@/providers/SessionProvider'

type Thread = Schemas['ThreadResponse']

export function useThread(threadId: string): UseQueryResult<Thread> {
  const { api } = useSession()
  return useQuery({
    queryKey: queryKeys.thread(threadId),
    queryFn: () =>
      getResponseData(
        api.GET('/threads/{thread_id}', { params: { path: { thread_id: threadId } } })
      ),
  })
}

export function useSendReply(
  threadId: string
): UseMutationResult<unknown, Error, Schemas['MessageCreateRequest']> {
  const { api, queryClient } = useSession()
  return useMutation({
    mutationFn: body =>
      api.POST('/threads/{thread_id}/messages', {
        params: { path: { thread_id: threadId } },
        body,
      }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.messaging }),
  })
}

/** Marks the thread as read whenever it shows a new message from the finder. */
export function useMarkThreadRead(thread: Thread): void {
  const { api, queryClient } = useSession()
  const { mutate: markRead } = useMutation({
    mutationFn: () =>
      api.POST('/threads/{thread_id}/read', { params: { path: { thread_id: thread.id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.inbox }),
  })
  const lastUnreadId = thread.messages
    .filter(({ from, readAt }) => from === 'finder' && !readAt)
    .at(-1)?.id

  useEffect(() => {
    if (lastUnreadId) markRead()
  }, [lastUnreadId, markRead])
}
