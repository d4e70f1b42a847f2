import { useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PhotoListenerContext, type PhotoStatus } from './ArtworkPhoto'
import { artworkColors } from './tokens'
import type { Artwork } from './types'

export const PHOTO_TIMEOUT_MS = 15_000
// Native views mount and draw a few frames after React has committed them.
export const DRAW_DELAY_MS = 150

export interface RenderResult {
  view: View
  isPhotoOmitted: boolean
}

interface ArtworkRendererProps {
  artwork: Artwork
  /** Must keep its identity between renders. */
  onReady: (result: RenderResult) => void
}

/** Renders `artwork` off screen at full size, and reports when it can be captured. */
export function ArtworkRenderer({ artwork, onReady }: ArtworkRendererProps): ReactNode {
  const viewRef = useRef<View>(null)
  const [photoStatus, setPhotoStatus] = useState<PhotoStatus>(
    artwork.hasPhoto ? 'loading' : 'loaded'
  )

  useEffect(() => {
    const delayMs = photoStatus === 'loading' ? PHOTO_TIMEOUT_MS : DRAW_DELAY_MS
    const timeoutId = setTimeout(() => {
      const view = viewRef.current
      if (view) onReady({ view, isPhotoOmitted: photoStatus !== 'loaded' })
    }, delayMs)
    return () => clearTimeout(timeoutId)
  }, [onReady, photoStatus])

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="artwork"
        collapsable={false}
        style={[styles.canvas, artwork.size]}
      >
        <PhotoListenerContext value={setPhotoStatus}>{artwork.element}</PhotoListenerContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden', pointerEvents: 'none' },
  canvas: { position: 'absolute', backgroundColor: artworkColors.surface },
})
