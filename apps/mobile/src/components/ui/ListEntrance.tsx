import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'

import { durations, spacing } from '@/theme'

const STAGGER_MS = 50
const ANIMATED_ROW_COUNT = 8

/** Spaces a list's row, and fades in the first rows one after another. Honours Reduce Motion. */
export function ListEntrance({
  index,
  children,
}: {
  index: number
  children: ReactNode
}): ReactNode {
  const entering = FadeInDown.duration(durations.normal).delay(index * STAGGER_MS)
  return (
    <Animated.View entering={index < ANIMATED_ROW_COUNT ? entering : undefined} style={styles.row}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } })
