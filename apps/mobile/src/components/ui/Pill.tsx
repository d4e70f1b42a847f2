import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout, radii, spacing, useAppTheme, type Tone } from '@/theme'

import { Icon } from './Icon'
import { Text } from './Text'

interface PillProps {
  label: string
  icon?: LucideIcon
  /** `alert` is the solid fill that is reserved for "Lost". */
  tone?: Tone | 'alert'
}

export function Pill({ label, icon, tone = 'primary' }: PillProps): ReactNode {
  const { colors } = useAppTheme()
  const color = tone === 'alert' ? 'onError' : tone
  const backgroundColor = tone === 'alert' ? colors.error : colors[`${tone}Container`]
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="caption" weight="semibold" color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
})
