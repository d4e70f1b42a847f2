import { useState } from 'react'
import type { LayoutChangeEvent, ViewStyle } from 'react-native'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { IDENTITY_ZOOM, scaleZoom, translateZoom } from '@/lib/photos/zoom'

const DOUBLE_TAP_SCALE = 2.5

interface ZoomControls {
  gesture: ComposedGesture
  zoomStyle: AnimatedStyle<ViewStyle>
  handleLayout: (event: LayoutChangeEvent) => void
}

/** Pinch or double-tap to zoom, and drag to pan while zoomed. */
export function useZoom(onZoomChange?: (isZoomed: boolean) => void): ZoomControls {
  const zoom = useSharedValue(IDENTITY_ZOOM)
  const frame = useSharedValue({ width: 0, height: 0 })
  const [isZoomed, setIsZoomed] = useState(false)

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1)
    onZoomChange?.(scale > 1)
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame.get()))
    })
    .onEnd(() => scheduleOnRN(reportScale, zoom.get().scale))
  // Disabled at scale 1, so that a surrounding pager receives the swipe.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, frame.get()))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const nextZoom = isZoomed
        ? IDENTITY_ZOOM
        : scaleZoom(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame.get())
      zoom.set(withTiming({ ...nextZoom }))
      scheduleOnRN(reportScale, nextZoom.scale)
    })

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.value
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    handleLayout: ({ nativeEvent: { layout } }) =>
      frame.set({ width: layout.width, height: layout.height }),
  }
}
