import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout, radii, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme'

import { Icon } from './Icon'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

const CHIP_HEIGHT = 36

interface ChipProps {
  label: string
  icon?: LucideIcon
  isSelected?: boolean
  role?: 'button' | 'checkbox' | 'radio'
  /** Omit it for a chip that only shows its label. */
  onPress?: () => void
}

export function Chip({ label, icon, isSelected, role = 'button', onPress }: ChipProps): ReactNode {
  const { colors } = useAppTheme()
  const color = isSelected ? 'primary' : 'onSurface'
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
  const chip = (
    <View style={[styles.chip, surfaceStyle]}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="small" weight="medium" color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  )

  if (!onPress) return chip
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      hapticEffect="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      {chip}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  // The target is taller than the chip, and takes the difference from the gap between rows.
  touchTarget: {
    maxWidth: '100%',
    paddingVertical: (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2,
    marginVertical: (CHIP_HEIGHT - TOUCH_TARGET_SIZE) / 2,
  },
})
