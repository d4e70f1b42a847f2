import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CARD_SHADOW, spacing } from '@/theme'

import { artworkColors } from './tokens'
import type { Artwork } from './types'

/** Shows `artwork` on white paper, scaled to the available width. */
export function ArtworkPreview({ artwork, label }: { artwork: Artwork; label: string }): ReactNode {
  const [previewWidth, setPreviewWidth] = useState(0)
  const { width, height } = artwork.size
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <View
        onLayout={event => setPreviewWidth(event.nativeEvent.layout.width)}
        style={[styles.clip, { aspectRatio: width / height }]}
      >
        <View
          style={[styles.canvas, artwork.size, { transform: [{ scale: previewWidth / width }] }]}
        >
          {artwork.element}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: {
    padding: spacing.md,
    borderRadius: spacing.xs,
    backgroundColor: artworkColors.surface,
    boxShadow: CARD_SHADOW,
  },
  clip: { overflow: 'hidden' },
  canvas: { position: 'absolute', transformOrigin: 'top left' },
})
