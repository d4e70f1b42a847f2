import type { ReactNode } from 'react'
import { StyleSheet, type AccessibilityProps } from 'react-native'

import { PressableScale } from '@/components/ui'
import { layout, radii, spacing, useAppTheme } from '@/theme'

interface FieldButtonProps extends AccessibilityProps {
  borderColor: 'outline' | 'primary' | 'error'
  onPress: () => void
  children: ReactNode
}

/** A button with the outline of a text input. */
export function FieldButton({ borderColor, ...props }: FieldButtonProps): ReactNode {
  const { colors } = useAppTheme()
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors[borderColor] }
  return (
    <PressableScale pressedScale={0.98} style={[layout.row, styles.row, colorStyle]} {...props} />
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
