import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

import { useAnnouncement } from '@/hooks/use-announcement'
import { commonText } from '@/i18n/common'
import { getErrorMessage, NetworkError } from '@/lib/api/errors'

import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface ErrorStateProps {
  error: unknown
  onRetry: () => unknown
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const content =
    error instanceof NetworkError
      ? { icon: WifiOff, title: commonText.offline, message: commonText.offlineHint }
      : { icon: CircleAlert, title: commonText.loadFailed, message: getErrorMessage(error) }
  useAnnouncement(content.title)
  return (
    <EmptyState {...content}>
      <Button label={commonText.tryAgain} onPress={() => void onRetry()} />
    </EmptyState>
  )
}
