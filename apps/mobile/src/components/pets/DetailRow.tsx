import Eye from 'lucide-react-native/icons/eye'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { petText } from '@/i18n/pets'
import { layout, spacing } from '@/theme'

interface DetailRowProps {
  label: string
  value: string
  /** If set, an icon shows whether finders see the value. */
  isPublic?: boolean
}

export function DetailRow({ label, value, isPublic }: DetailRowProps): ReactNode {
  return (
    <View style={[layout.row, styles.row]}>
      <Text variant="small" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Text selectable style={layout.fill}>
        {value}
      </Text>
      {isPublic !== undefined && (
        <View
          accessible
          role="img"
          aria-label={isPublic ? petText.shownToFinders : petText.private}
        >
          <Icon icon={isPublic ? Eye : Lock} color="onSurfaceVariant" size={16} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { minWidth: 84 },
})
