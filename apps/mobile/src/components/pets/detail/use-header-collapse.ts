import { useLayoutEffect, useRef, useState, type Ref } from 'react'
import type { LayoutChangeEvent, ViewStyle } from 'react-native'
import type Animated from 'react-native-reanimated'
import {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { durations } from '@/theme'

const FADE_DISTANCE = 64

interface HeaderCollapseOptions {
  isScrollable: boolean
  collapsedHeight: number
  collapseDistance: number
}

interface HeaderCollapse {
  isCollapsed: boolean
  scrollRef: Ref<Animated.ScrollView>
  photoStyle: AnimatedStyle<ViewStyle>
  summaryStyle: AnimatedStyle<ViewStyle>
  overviewStyle: AnimatedStyle<ViewStyle>
  handleScroll: ScrollHandlerProcessed
  handleOverviewLayout: (event: LayoutChangeEvent) => void
}

/**
 * Moves the overview, which is everything between the header bar and the tabs, out of view:
 * by the scroll offset while `isScrollable`, and by an animation otherwise.
 */
export function useHeaderCollapse({
  isScrollable,
  collapsedHeight,
  collapseDistance,
}: HeaderCollapseOptions): HeaderCollapse {
  const scrollRef = useRef<Animated.ScrollView>(null)
  const scrollOffset = useSharedValue(0)
  const overviewHeight = useSharedValue(collapseDistance)
  const hiddenFraction = useSharedValue(isScrollable ? 0 : 1)
  const [isScrolledPastPhoto, setIsScrolledPastPhoto] = useState(false)
  const remainingDistance = useDerivedValue(
    () => collapseDistance - scrollOffset.value - hiddenFraction.value * overviewHeight.value
  )

  useLayoutEffect(() => {
    // The animation takes over the scroll offset, so that the header moves on without a jump.
    hiddenFraction.set(
      Math.min(1, hiddenFraction.get() + scrollOffset.get() / overviewHeight.get())
    )
    scrollOffset.set(0)
    scrollRef.current?.scrollTo({ y: 0, animated: false })
    setIsScrolledPastPhoto(false)
    hiddenFraction.set(withTiming(isScrollable ? 0 : 1, { duration: durations.normal }))
  }, [hiddenFraction, isScrollable, overviewHeight, scrollOffset])

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (!isScrollable) return
    scrollOffset.value = contentOffset.y
    scheduleOnRN(setIsScrolledPastPhoto, contentOffset.y > collapseDistance - FADE_DISTANCE / 2)
  })
  const photoStyle = useAnimatedStyle(() => ({
    height: collapsedHeight + Math.max(0, remainingDistance.value),
    opacity: interpolate(remainingDistance.value, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }))
  const summaryStyle = useAnimatedStyle(() => ({
    opacity: interpolate(remainingDistance.value / FADE_DISTANCE, [1, 1.5], [0, 1], 'clamp'),
  }))
  const overviewStyle = useAnimatedStyle(() => ({
    marginTop: -hiddenFraction.value * overviewHeight.value,
  }))

  return {
    isCollapsed: !isScrollable || isScrolledPastPhoto,
    scrollRef,
    photoStyle,
    summaryStyle,
    overviewStyle,
    handleScroll,
    // A screen that another screen covers can report a height of 0.
    handleOverviewLayout: ({ nativeEvent }) =>
      overviewHeight.set(Math.max(collapseDistance, nativeEvent.layout.height)),
  }
}
