import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { CARD_SHADOW, radii, spacing, useAppTheme } from '@/theme'

import { PressableScale } from './PressableScale'

interface CardProps extends ViewProps {
  onPress?: () => void
  isElevated?: boolean
  hasPadding?: boolean
}

export function Card({
  onPress,
  isElevated = false,
  hasPadding = true,
  style,
  ...props
}: CardProps): ReactNode {
  const { colors } = useAppTheme()
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    hasPadding && styles.padded,
    isElevated && styles.elevated,
    style,
  ]
  if (!onPress) return <View style={cardStyle} {...props} />
  return <PressableScale pressedScale={0.98} onPress={onPress} style={cardStyle} {...props} />
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  elevated: { boxShadow: CARD_SHADOW },
})
