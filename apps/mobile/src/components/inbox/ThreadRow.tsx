import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import QrCode from 'lucide-react-native/icons/qr-code'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, CountBadge, IconDisc, PressableScale, Text } from '@/components/ui'
import { commonText } from '@/i18n/common'
import { inboxText } from '@/i18n/inbox'
import { formatMessageAge, formatThreadPreview } from '@/lib/messaging/message-text'
import type { InboxThread } from '@/lib/messaging/threads'
import { layout, spacing } from '@/theme'

import { FinderThreadAvatar } from './FinderThreadAvatar'

const SOURCE_ICONS = {
  tag: { icon: QrCode, tone: 'success' },
  listing: { icon: Eye, tone: 'primary' },
} as const

interface ThreadRowProps {
  thread: InboxThread
  isFirst: boolean
  isLast: boolean
  now: Date
}

/** One slice of its group's card, so that the list can recycle each row. */
export const ThreadRow = memo(function ThreadRow({
  thread,
  isFirst,
  isLast,
  now,
}: ThreadRowProps): ReactNode {
  const navigation = useNavigation()
  const isOwner = thread.viewerRole === 'owner'
  const isUnread = thread.unreadCount > 0
  const title = isOwner ? inboxText.threadTitle[thread.source](thread.finderName) : thread.petName
  const preview = formatThreadPreview(thread)
  const age = formatMessageAge(thread.lastMessage.sentAt, now)
  const spokenTitle = isUnread ? commonText.tabWithBadge(title, thread.unreadCount) : title

  function openThread(): void {
    if (thread.viewerRole === 'owner') navigation.navigate('Thread', { threadId: thread.id })
    else navigation.navigate('FinderThread', { threadToken: thread.threadToken })
  }

  return (
    <Card
      hasPadding={false}
      style={[!isFirst && styles.joinedAbove, isLast ? styles.last : styles.joinedBelow]}
    >
      <PressableScale
        aria-label={`${spokenTitle}, ${preview}, ${age}`}
        pressedScale={0.98}
        onPress={openThread}
        style={[layout.row, styles.row]}
      >
        {isOwner ? (
          <IconDisc {...SOURCE_ICONS[thread.source]} />
        ) : (
          <FinderThreadAvatar thread={thread} />
        )}
        <View style={layout.fill}>
          <View style={layout.row}>
            <Text variant="subtitle" numberOfLines={2} style={layout.fill}>
              {title}
            </Text>
            <Text
              variant="caption"
              weight={isUnread ? 'semibold' : 'regular'}
              color={isUnread ? 'primary' : 'onSurfaceVariant'}
            >
              {age}
            </Text>
          </View>
          <View style={layout.row}>
            <Text
              variant="small"
              color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              style={layout.fill}
            >
              {preview}
            </Text>
            <CountBadge count={thread.unreadCount} />
          </View>
        </View>
      </PressableScale>
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  last: { marginBottom: spacing.xl },
})
