import type { ReactNode } from 'react'

import { Conversation } from '@/components/inbox/Conversation'
import { ErrorState, Screen, ScreenHeader, Skeleton } from '@/components/ui'
import { useThread } from '@/hooks/api/use-thread'
import { inboxText } from '@/i18n/inbox'
import type { ScreenProps } from '@/navigation/types'

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { data: thread, error, refetch } = useThread(route.params.threadId)
  if (thread)
    return (
      <Screen>
        <Conversation thread={thread} />
      </Screen>
    )
  return (
    <Screen>
      <ScreenHeader title={inboxText.conversation} />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton shape="disc" count={3} />}
    </Screen>
  )
}
