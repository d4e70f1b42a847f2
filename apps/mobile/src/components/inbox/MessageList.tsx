import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { isSameDay } from 'date-fns/isSameDay'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui'
import { formatDay, getViewerRole, type Message, type Thread } from '@/lib/messages'
import { layout, spacing } from '@/theme'

import type { DistanceOrigin } from './MessageAttachments'
import { MessageBubble } from './MessageBubble'

interface MessageListProps {
  thread: Thread
  origin?: DistanceOrigin
  header?: ReactElement
  footer?: ReactElement
}

export function MessageList({ thread, origin, header, footer }: MessageListProps): ReactNode {
  const listRef = useRef<FlashListRef<Message>>(null)
  // Kept here, because a recycled row would pass its state on to another message.
  const [revealedIds, setRevealedIds] = useState<string[]>([])
  const viewerRole = getViewerRole(thread)
  const ownMessageCount = thread.messages.filter(({ from }) => from === viewerRole).length

  useEffect(() => {
    listRef.current?.scrollToEnd()
  }, [ownMessageCount])

  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>): ReactElement {
    const previousMessage = thread.messages[index - 1]
    const startsDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt)
    return (
      <View>
        {startsDay && (
          <Text
            role="heading"
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            style={styles.day}
          >
            {formatDay(message.sentAt)}
          </Text>
        )}
        <MessageBubble
          message={message}
          isOwn={message.from === viewerRole}
          origin={origin}
          isRevealed={revealedIds.includes(message.id)}
          onReveal={() => setRevealedIds(ids => [...ids, message.id])}
        />
      </View>
    )
  }

  return (
    // The keyboard or a growing composer shortens the list, which would hide the newest message.
    <View style={layout.fill} onLayout={() => listRef.current?.scrollToEnd()}>
      <FlashList
        ref={listRef}
        data={thread.messages}
        keyExtractor={message => message.id}
        renderItem={renderMessage}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.5 }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.section}
        ListFooterComponentStyle={styles.section}
        ListFooterComponent={footer}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  section: { paddingTop: spacing.md },
  day: { paddingTop: spacing.lg },
})
