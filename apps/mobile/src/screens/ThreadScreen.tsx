import type { ReactNode } from 'react'

import { OwnerConversation } from '@/components/inbox/OwnerConversation'
import { DeletedThread, ThreadFallback } from '@/components/inbox/ThreadFallback'
import { useThread } from '@/hooks/api/use-thread'
import { hasErrorStatus } from '@/lib/api/errors'
import type { ScreenProps } from '@/navigation/types'

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { data: thread, error, refetch } = useThread(route.params.threadId)
  if (hasErrorStatus(error, 404)) return <DeletedThread />
  if (!thread) return <ThreadFallback error={error} onRetry={refetch} />
  return <OwnerConversation thread={thread} />
}
