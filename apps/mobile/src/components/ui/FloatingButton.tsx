import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, spacing } from '@/theme'

import { Button } from './Button'

const BUTTON_HEIGHT = 56

interface FloatingButtonProps {
  icon: LucideIcon
  label: string
  onPress: () => void
  isLoading?: boolean
}

/** The main action of a list. Render it after the list, as a child of Screen. */
export function FloatingButton(props: FloatingButtonProps): ReactNode {
  const bottom = useSafeAreaInsets().bottom + spacing.lg
  return (
    <View style={[styles.container, { bottom }]}>
      <Button {...props} style={styles.button} />
    </View>
  )
}

/** Returns the content style that lets a list's last row scroll clear of a FloatingButton. */
export function useFloatingButtonPadding(): { paddingBottom: number } {
  const { fontScale } = useWindowDimensions()
  const buttonHeight = BUTTON_HEIGHT * Math.max(1, fontScale)
  return { paddingBottom: useSafeAreaInsets().bottom + buttonHeight + 2 * spacing.lg }
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 22,
    borderRadius: radii.full,
    boxShadow: '0 6px 16px rgba(255, 113, 91, 0.4)',
  },
})
