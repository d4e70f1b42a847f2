import { useNavigation } from '@react-navigation/native'
import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CountBadge, IconDisc, PressableScale, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import type { Schemas } from '@/lib/api/types'
import { formatMessageAge } from '@/lib/messages'
import { layout, spacing } from '@/theme'

export function ThreadRow({ thread }: { thread: Schemas['InboxThreadResponse'] }): ReactNode {
  const navigation = useNavigation()
  const { lastMessage, unreadCount } = thread
  return (
    <PressableScale
      pressedScale={0.98}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={[layout.row, styles.row]}
    >
      <IconDisc icon={QrCode} tone="success" />
      <View style={layout.fill}>
        <Text variant="subtitle" numberOfLines={1}>
          {inboxText.threadTitle(thread.finderName ?? inboxText.finder)}
        </Text>
        <Text
          variant="small"
          color={unreadCount > 0 ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
        >
          {lastMessage.from === 'owner' ? inboxText.ownMessage(lastMessage.body) : lastMessage.body}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="caption" color={unreadCount > 0 ? 'primary' : 'onSurfaceVariant'}>
          {formatMessageAge(lastMessage.sentAt)}
        </Text>
        <CountBadge count={unreadCount} />
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  status: { alignItems: 'flex-end', gap: spacing.xs },
})
