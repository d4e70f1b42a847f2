import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout, radii, spacing, useAppTheme, type Tone } from '@/theme'

import { Icon } from './Icon'
import { Text } from './Text'

interface NoticeProps {
  icon: LucideIcon
  message: string
  /** Bold text before the message. */
  title?: string
  /** Omit it for a neutral notice. */
  tone?: Tone
  role?: 'alert'
}

export function Notice({ icon, message, title, tone, role }: NoticeProps): ReactNode {
  const { colors } = useAppTheme()
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surfaceVariant
  return (
    <View accessible role={role} style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon} color={tone} />
      <Text variant="small" color={tone} style={layout.fill}>
        {title && <Text variant="label" color={tone}>{`${title} `}</Text>}
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.control },
})
