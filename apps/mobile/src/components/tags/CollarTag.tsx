import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ArtworkText } from '@/components/artwork/ArtworkText'
import { MIN_QR_SIZE_MM, PrintedCode } from '@/components/artwork/PrintedCode'
import { artworkColors, CUT_LINE_STYLE, MM } from '@/components/artwork/tokens'
import type { Schemas } from '@/lib/api/types'
import { layout } from '@/theme'

export const SMALL_TAG_SIZE_MM = { width: 30, height: 49 } as const

interface CollarTagProps {
  petName: string
  tag: Schemas['QrTagResponse']
  /** The size as a multiple of SMALL_TAG_SIZE_MM. */
  scale: number
}

export function CollarTag({ petName, tag, scale }: CollarTagProps): ReactNode {
  const unit = scale * MM
  const { width, height } = SMALL_TAG_SIZE_MM
  return (
    <View
      style={[styles.tag, { width: width * unit, height: height * unit, borderRadius: 4 * unit }]}
    >
      <View style={[styles.header, { height: 12.5 * unit, paddingTop: 2 * unit }]}>
        <View style={[styles.hole, { width: 3 * unit, borderRadius: 1.5 * unit }]} />
        <View style={[layout.fill, layout.center, { paddingHorizontal: 1.5 * unit }]}>
          <ArtworkText sizeMm={4.4 * scale} weight="bold" color="onBrand" align="center">
            {petName}
          </ArtworkText>
        </View>
      </View>
      <PrintedCode link={tag} sizeMm={MIN_QR_SIZE_MM * scale} />
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { ...CUT_LINE_STYLE, overflow: 'hidden' },
  header: { backgroundColor: artworkColors.brand },
  hole: { alignSelf: 'center', aspectRatio: 1, backgroundColor: artworkColors.surface },
})
