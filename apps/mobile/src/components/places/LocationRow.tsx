import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { Icon, PressableScale, Text } from '@/components/ui'
import { layout, radii, spacing, useAppTheme } from '@/theme'

interface LocationRowProps {
  icon: LucideIcon
  label: string
  hint?: string
  trailingIcon?: LucideIcon
  isSelected: boolean
  isLoading?: boolean
  onPress: () => void
}

export function LocationRow({
  icon,
  label,
  hint,
  trailingIcon,
  isSelected,
  isLoading = false,
  onPress,
}: LocationRowProps): ReactNode {
  const { colors } = useAppTheme()
  const borderColor = isSelected ? colors.primary : colors.outline
  return (
    <PressableScale
      aria-busy={isLoading}
      accessibilityHint={hint}
      pressedScale={0.98}
      onPress={onPress}
      style={[layout.row, styles.row, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon icon={icon} color="primary" />
      <Text weight="medium" color={isSelected ? 'primary' : 'onSurface'} style={layout.fill}>
        {label}
      </Text>
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isLoading && trailingIcon && <Icon icon={trailingIcon} color="primary" />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: {
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 13,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
})
