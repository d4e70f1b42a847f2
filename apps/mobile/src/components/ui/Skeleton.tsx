import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { commonText } from '@/i18n/common'
import { layout, radii, spacing, useAppTheme } from '@/theme'

import { Card } from './Card'

const PULSE_DURATION_MS = 800

interface SkeletonProps {
  /** The shape of each card's picture: a photo above the text, or a square or disc beside it. */
  shape: 'photo' | 'thumbnail' | 'disc'
  count: number
}

export function Skeleton({ shape, count }: SkeletonProps): ReactNode {
  const fill = { backgroundColor: useAppTheme().colors.outlineVariant }
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={[layout.screenPadding, layout.stack, styles.container, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} hasPadding={false} style={shape !== 'photo' && styles.row}>
          <View style={[styles[shape], fill]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fill]} />
            <View style={[styles.textLine, fill]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  photo: { aspectRatio: 16 / 9 },
  thumbnail: { width: 104, height: 104, margin: 10, marginRight: 0, borderRadius: radii.control },
  disc: { width: 40, height: 40, marginLeft: spacing.lg, borderRadius: radii.full },
  lines: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  titleLine: { width: '45%', height: 16, borderRadius: radii.full },
  textLine: { width: '75%', height: 12, borderRadius: radii.full },
})
