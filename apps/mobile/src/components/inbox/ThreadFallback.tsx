import { useNavigation } from '@react-navigation/native'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import type { ReactNode } from 'react'

import { Button, EmptyState, ErrorState, Screen, ScreenHeader, Skeleton } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'

interface ThreadFallbackProps {
  error: Error | null
  onRetry: () => unknown
}

/** The screen of a thread that is loading, or has failed to load. */
export function ThreadFallback({ error, onRetry }: ThreadFallbackProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={inboxText.conversation} />
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton shape="disc" count={3} />}
    </Screen>
  )
}

export function DeletedThread(): ReactNode {
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title={inboxText.conversation} />
      <EmptyState
        icon={MessageCircleOff}
        title={inboxText.deletedTitle}
        message={inboxText.deletedMessage}
      >
        <Button variant="outlined" label={inboxText.goBack} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  )
}
