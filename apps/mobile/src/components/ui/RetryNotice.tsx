import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'
import { commonText } from '@/i18n/common'
import { getErrorMessage } from '@/lib/api/errors'
import { layout } from '@/theme'

import { IconButton } from './IconButton'
import { Notice } from './Notice'

/** A failed request beside content that stays usable. */
export function RetryNotice({
  error,
  onRetry,
}: {
  error: unknown
  onRetry: () => unknown
}): ReactNode {
  const message = getErrorMessage(error)
  useAnnouncement(message)
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Notice role="alert" icon={CircleAlert} tone="error" message={message} />
      </View>
      <IconButton icon={RotateCw} label={commonText.tryAgain} onPress={() => void onRetry()} />
    </View>
  )
}
