import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Card, Notice, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import { formatTime } from '@/lib/messaging/message-text'
import type { Message } from '@/lib/messaging/threads'
import { joinDetails } from '@/lib/text'
import { fixedColors, radii, spacing } from '@/theme'

import { ContactCard, LocationCard, SightingCard, type DistanceOrigin } from './MessageAttachments'

const TAIL_RADIUS = 6

interface MessageBubbleProps {
  message: Message
  isOwn: boolean
  origin: DistanceOrigin | undefined
  /** Whether the recipient chose to see this message although it is quarantined. */
  isRevealed: boolean
  onReveal: () => void
}

export function MessageBubble({
  message,
  isOwn,
  origin,
  isRevealed,
  onReveal,
}: MessageBubbleProps): ReactNode {
  const { body, from, isQuarantined, senderName, sentAt } = message
  const { finderNotice, ownerNotice, reveal } = inboxText.quarantine
  const isTextVisible = !isQuarantined || isOwn || isRevealed
  const sentAs = isOwn && from === 'owner' && senderName ? inboxText.sentAs(senderName) : null

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {isTextVisible && (
        <>
          <Card style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
            <Text selectable color={isOwn ? 'onBrand' : 'onSurface'}>
              {body}
            </Text>
          </Card>
          <SightingCard message={message} />
          <ContactCard message={message} isOwn={isOwn} />
        </>
      )}
      {isQuarantined && (
        <View style={styles.quarantine}>
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message={isOwn ? finderNotice : ownerNotice}
          />
          {!isTextVisible && (
            <Button isCompact variant="outlined" label={reveal} onPress={onReveal} />
          )}
        </View>
      )}
      <LocationCard message={message} isOwn={isOwn} origin={origin} />
      <Text variant="caption" color="onSurfaceVariant">
        {joinDetails(isRevealed ? senderName : sentAs, formatTime(sentAt))}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 6, paddingTop: spacing.md },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '85%', paddingVertical: 10, borderRadius: radii.sheet },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS },
  ownBubble: {
    backgroundColor: fixedColors.brand,
    borderWidth: 0,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  quarantine: { width: 300, maxWidth: '100%', gap: 6 },
})
