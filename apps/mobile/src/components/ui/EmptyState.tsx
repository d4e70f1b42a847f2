import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native'

import { layout, spacing, type Tone } from '@/theme'

import { IconDisc } from './IconDisc'
import { Text } from './Text'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  tone?: Tone
  refreshControl?: ScrollViewProps['refreshControl']
  /** The next action. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  refreshControl,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[layout.center, styles.container]}
    >
      <IconDisc icon={icon} tone={tone} size={96} />
      <View style={[layout.tightStack, styles.text]}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={[layout.tightStack, styles.actions]}>{children}</View>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.xl, padding: spacing.xl },
  text: { maxWidth: 320, width: '100%' },
  actions: { minWidth: 200, maxWidth: '100%' },
})
