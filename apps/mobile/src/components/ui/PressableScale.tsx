import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'

import { useServices } from '@/providers/ServicesProvider'
import type { HapticEffect } from '@/services/device'

const PRESS_SPRING = { stiffness: 400, damping: 25, mass: 0.8 }
const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void
  pressedScale?: number
  hapticEffect?: HapticEffect
  style?: StyleProp<ViewStyle>
}

/** The base of every control: shrinks on a spring while it is pressed. */
export function PressableScale({
  onPress,
  pressedScale = 0.96,
  hapticEffect,
  style,
  ...props
}: PressableScaleProps): ReactNode {
  const { haptics } = useServices()
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }))

  return (
    <AnimatedPressable
      role="button"
      style={[style, scaleStyle]}
      onPressIn={() => scale.set(withSpring(pressedScale, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      onPress={() => {
        if (hapticEffect) haptics.playEffect(hapticEffect)
        onPress()
      }}
      {...props}
    />
  )
}
