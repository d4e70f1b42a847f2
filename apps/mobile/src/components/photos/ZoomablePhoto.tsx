import { Image } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { Icon, Text } from '@/components/ui'
import { useOnResume } from '@/hooks/use-connectivity'
import { THUMBNAIL_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import { photoText } from '@/i18n/photos'
import { durations, layout, spacing } from '@/theme'

import { useZoom } from './use-zoom'

interface ZoomablePhotoProps {
  photoId: string
  label: string
  onZoomChange?: (isZoomed: boolean) => void
}

/** Fills its parent. The cached thumbnail shows until the full photo has loaded, and offline. */
export function ZoomablePhoto({ photoId, label, onZoomChange }: ZoomablePhotoProps): ReactNode {
  const sources = [usePhotoSource(photoId, THUMBNAIL_WIDTH), usePhotoSource(photoId, 2048)]
  const { gesture, zoomStyle, handleLayout } = useZoom(onZoomChange)
  const [isLoaded, setIsLoaded] = useState(false)
  const [hasError, setHasError] = useState(false)
  const [retryCount, setRetryCount] = useState(0)
  useOnResume(() => {
    if (hasError) setRetryCount(retryCount + 1)
    setHasError(false)
  })

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View onLayout={handleLayout} style={[layout.fill, layout.center, styles.frame]}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[StyleSheet.absoluteFill, zoomStyle]}
        >
          {sources.map((source, index) => (
            <Image
              // A new key mounts the image again, which repeats a failed download.
              key={`${index}-${retryCount}`}
              source={source}
              accessibilityLabel=""
              contentFit="contain"
              transition={durations.fast}
              onLoad={() => setIsLoaded(true)}
              onError={() => setHasError(true)}
              style={StyleSheet.absoluteFill}
            />
          ))}
        </Animated.View>
        {hasError && !isLoaded && (
          <>
            <Icon icon={ImageOff} color="onPhoto" size={40} strokeWidth={1.5} />
            <Text color="onPhoto" align="center">
              {photoText.loadFailed}
            </Text>
          </>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  frame: { gap: spacing.md, padding: spacing.xxl, overflow: 'hidden' },
})
