import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { isSameDay } from 'date-fns/isSameDay'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native'

import { Text } from '@/components/ui'
import { useAnnouncement } from '@/hooks/use-announcement'
import { formatDay, formatThreadPreview } from '@/lib/messaging/message-text'
import { getViewerRole, type Message, type Thread } from '@/lib/messaging/threads'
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
  const previousHeight = useRef(Infinity)
  // Kept here, because a recycled row would pass its state on to another message.
  const [revealedIds, setRevealedIds] = useState<string[]>([])
  const viewerRole = getViewerRole(thread)
  const ownMessageCount = thread.messages.filter(({ from }) => from === viewerRole).length
  useAnnouncement(formatThreadPreview(thread))

  useEffect(() => {
    listRef.current?.scrollToEnd()
  }, [ownMessageCount])

  /** The keyboard or a growing composer shortens the list, which would hide the newest message. */
  function keepEndVisible({ nativeEvent }: LayoutChangeEvent): void {
    const { height } = nativeEvent.layout
    if (height < previousHeight.current) listRef.current?.scrollToEnd({ animated: false })
    previousHeight.current = height
  }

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
    <View style={layout.fill} onLayout={keepEndVisible}>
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
