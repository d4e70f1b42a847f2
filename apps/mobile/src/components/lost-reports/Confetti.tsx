import { useEffect, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'

import { fixedColors, useAppTheme } from '@/theme'

const DURATION_MS = 2200
const PARTICLES = Array.from({ length: 48 }, () => ({
  angle: Math.random() * 2 * Math.PI,
  spreadRatio: 0.15 + Math.random() * 0.45,
  rotationDegrees: (Math.random() - 0.5) * 1440,
}))

type ParticleProps = (typeof PARTICLES)[number] & {
  color: string | undefined
  progress: SharedValue<number>
}

function Particle({
  angle,
  spreadRatio,
  rotationDegrees,
  color,
  progress,
}: ParticleProps): ReactNode {
  const { width, height } = useWindowDimensions()
  const animatedStyle = useAnimatedStyle(() => {
    const radius = width * spreadRatio * (1 - (1 - progress.value) ** 5)
    const fallDistance = (height / 2) * progress.value ** 2
    return {
      opacity: interpolate(progress.value, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * radius },
        { translateY: Math.sin(angle) * radius + fallDistance },
        { rotate: `${progress.value * rotationDegrees}deg` },
      ],
    }
  })
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />
}

/** One burst on mount. With Reduce Motion, Reanimated skips to the transparent end state. */
export function Confetti(): ReactNode {
  const { colors } = useAppTheme()
  const palette = [colors.brand, colors.success, fixedColors.offline]
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }))
  }, [progress])

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {PARTICLES.map((particle, index) => (
        <Particle
          key={index}
          {...particle}
          color={palette[index % palette.length]}
          progress={progress}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: '28%',
    left: '50%',
    width: 8,
    height: 14,
    borderRadius: 2,
  },
})
