import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { fixedColors, layout, radii, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme'

import { Icon } from './Icon'
import { PressableScale } from './PressableScale'

const ICON_COLORS = {
  plain: 'onSurface',
  outlined: 'onSurface',
  filled: 'onBrand',
  onPhoto: 'onPhoto',
} as const

interface IconButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  variant?: keyof typeof ICON_COLORS
  isLoading?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLoading = false,
}: IconButtonProps): ReactNode {
  const { colors } = useAppTheme()
  const color = ICON_COLORS[variant]
  const variantStyles = {
    plain: null,
    outlined: {
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
    },
    filled: { backgroundColor: colors.brand },
    onPhoto: { backgroundColor: fixedColors.photoScrim },
  }
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[layout.center, styles.button, variantStyles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: radii.full },
})
