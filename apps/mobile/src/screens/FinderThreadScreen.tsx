import type { ReactNode } from 'react'

import { FinderConversation } from '@/components/inbox/FinderConversation'
import { DeletedThread, ThreadFallback } from '@/components/inbox/ThreadFallback'
import { useFinderThread } from '@/hooks/api/use-thread'
import { hasErrorStatus } from '@/lib/api/errors'
import type { ScreenProps } from '@/navigation/types'

export function FinderThreadScreen({ route }: ScreenProps<'FinderThread'>): ReactNode {
  const { data: thread, error, refetch } = useFinderThread(route.params.threadToken)
  if (hasErrorStatus(error, 404)) return <DeletedThread />
  if (!thread) return <ThreadFallback error={error} onRetry={refetch} />
  return <FinderConversation thread={thread} />
}
