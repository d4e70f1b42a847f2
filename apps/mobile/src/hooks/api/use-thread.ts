import { useIsFocused } from '@react-navigation/native'
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useEffect } from 'react'

import { useIsForeground, useIsOnline } from '@/hooks/use-connectivity'
import { getResponseData } from '@/lib/api/client'
import { hasErrorStatus } from '@/lib/api/errors'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import {
  listUnreadMessages,
  type FinderThread,
  type Message,
  type OwnerThread,
  type Thread,
} from '@/lib/messaging/threads'
import { createThreadClient } from '@/lib/messaging/thread-client'
import { useApi } from '@/providers/SessionProvider'
import { showErrorToast } from '@/store/toast-store'

const FINDER_POLL_INTERVAL_MS = 5000

export function useThread(threadId: string): UseQueryResult<OwnerThread> {
  const api = useApi()
  const params = { path: { thread_id: threadId } }
  return useQuery({
    queryKey: queryKeys.thread(threadId),
    queryFn: () => getResponseData(api.GET('/threads/{thread_id}', { params })),
  })
}

/** Polls, because a thread that began without an account gets no socket events. */
export function useFinderThread(threadToken: string): UseQueryResult<FinderThread> {
  const api = useApi()
  const params = { path: { thread_token: threadToken } }
  return useQuery({
    queryKey: queryKeys.finderThread(threadToken),
    queryFn: () => getResponseData(api.GET('/finder-threads/{thread_token}', { params })),
    refetchInterval: ({ state }) => !hasErrorStatus(state.error, 404) && FINDER_POLL_INTERVAL_MS,
  })
}

export function useSendMessage(
  thread: Thread
): UseMutationResult<Message, Error, Schemas['MessageCreateRequest']> {
  const client = createThreadClient(useApi(), thread)
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: client.sendMessage,
    // Shows the message at once, even if the refetch fails.
    onSuccess: message =>
      queryClient.setQueryData<Thread>(client.queryKey, (cached = thread) => ({
        ...cached,
        messages: [...cached.messages.filter(({ id }) => id !== message.id), message],
      })),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.messaging }),
  })
}

/** `mutate(true)` reports the thread, and `mutate(false)` undoes the viewer's report. */
export function useSetAbuseReport(thread: Thread): UseMutationResult<unknown, Error, boolean> {
  const client = createThreadClient(useApi(), thread)
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: isReported =>
      isReported ? client.createAbuseReport() : client.deleteAbuseReport(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.messaging }),
    onError: error => showErrorToast(error),
  })
}

/** Marks the thread as read whenever the user sees a new message from the other participant. */
export function useMarkThreadRead(thread: Thread): void {
  const client = createThreadClient(useApi(), thread)
  const queryClient = useQueryClient()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const isOnline = useIsOnline()
  const { mutate: markRead } = useMutation({
    mutationFn: client.markRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.inbox }),
  })
  const lastUnreadId = listUnreadMessages(thread).at(-1)?.id

  // A change of isOnline repeats a request that failed offline.
  useEffect(() => {
    if (lastUnreadId && isFocused && isForeground) markRead()
  }, [isFocused, isForeground, isOnline, lastUnreadId, markRead])
}
