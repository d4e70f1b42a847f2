import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Card, IconDisc, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import { layout, radii, spacing } from '@/theme'

import { useExternalActions } from './use-external-actions'

interface AttachmentCardProps {
  icon: LucideIcon
  title: string
  description: string | null
  /** Adds a button that opens `url` in another app, and one that copies `title`. */
  action?: { label: string; url: string }
}

export function AttachmentCard({
  icon,
  title,
  description,
  action,
}: AttachmentCardProps): ReactNode {
  const { copyText, openUrl } = useExternalActions()
  return (
    <Card style={[layout.tightStack, styles.card]}>
      <View style={layout.row}>
        <IconDisc icon={icon} />
        <View style={layout.fill}>
          <Text selectable variant="subtitle">
            {title}
          </Text>
          {description && (
            <Text selectable variant={action ? 'caption' : 'small'} color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <View style={layout.wrap}>
          <Button
            isCompact
            variant="tonal"
            label={action.label}
            onPress={() => openUrl(action.url)}
            style={styles.button}
          />
          <Button
            isCompact
            variant="tonal"
            label={inboxText.copy}
            onPress={() => copyText(title)}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { width: 300, maxWidth: '100%', padding: spacing.md, borderRadius: radii.sheet },
  button: { flexGrow: 1, minWidth: '45%' },
})
