import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, IconDisc, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import type { Schemas } from '@/lib/api/types'
import { formatCoordinates } from '@/lib/messages'
import { fixedColors, layout, radii, spacing } from '@/theme'

export function MessageBubble({ message }: { message: Schemas['MessageResponse'] }): ReactNode {
  const { body, lat, lng, contactShared, senderName } = message
  const isOwn = message.from === 'owner'
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <Card style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Text selectable color={isOwn ? 'onBrand' : 'onSurface'}>
          {body}
        </Text>
        {contactShared && (
          <Text selectable variant="label">
            {contactShared}
          </Text>
        )}
      </Card>
      {lat !== null && lng !== null && (
        <Card style={[layout.row, styles.bubble]}>
          <IconDisc icon={Navigation} />
          <Text selectable variant="subtitle">
            {formatCoordinates({ lat, lng })}
          </Text>
        </Card>
      )}
      {isOwn && senderName && (
        <Text variant="caption" color="onSurfaceVariant">
          {inboxText.sentAs(senderName)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: spacing.sm, paddingTop: spacing.sm },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '85%', paddingVertical: 10, borderRadius: radii.sheet },
  ownBubble: { backgroundColor: fixedColors.brand, borderWidth: 0 },
})
