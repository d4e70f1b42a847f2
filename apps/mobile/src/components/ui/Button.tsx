import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { layout, radii, spacing, TOUCH_TARGET_SIZE, useAppTheme, type ColorName } from '@/theme'

import { Icon } from './Icon'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'danger' | 'dangerOutlined'

const VARIANTS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { content: 'onBrand', fill: 'brand' },
  tonal: { content: 'onSurface', fill: 'surfaceVariant' },
  outlined: { content: 'primary', border: 'primary' },
  text: { content: 'primary' },
  danger: { content: 'onError', fill: 'error' },
  dangerOutlined: { content: 'error', border: 'error' },
}

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: LucideIcon
  isCompact?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme()
  const { content, fill, border } = VARIANTS[variant]
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      hapticEffect={variant === 'filled' ? 'light' : undefined}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon icon={icon} color={content} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? 'label' : 'subtitle'}
        color={content}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md },
})
