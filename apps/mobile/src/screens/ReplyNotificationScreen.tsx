import { useEffect, type ReactNode } from 'react'

import { DeletedThread, ThreadFallback } from '@/components/inbox/ThreadFallback'
import { useInbox } from '@/hooks/api/use-inbox'
import type { ScreenProps } from '@/navigation/types'

/** Redirects to FinderThread. A push carries only the thread's id; the inbox has its token. */
export function ReplyNotificationScreen({
  navigation,
  route,
}: ScreenProps<'ReplyNotification'>): ReactNode {
  const { data: threads = [], error, isFetching, refetch } = useInbox({ refetchOnMount: true })
  const threadToken = threads
    .filter(thread => thread.viewerRole === 'finder')
    .find(({ id }) => id === route.params.threadId)?.threadToken

  useEffect(() => {
    if (threadToken) navigation.replace('FinderThread', { threadToken })
  }, [navigation, threadToken])

  if (!threadToken && !error && !isFetching) return <DeletedThread />
  return <ThreadFallback error={error} onRetry={refetch} />
}
