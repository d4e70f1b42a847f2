import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ArtworkPhoto } from '@/components/artwork/ArtworkPhoto'
import { ArtworkText } from '@/components/artwork/ArtworkText'
import { PrintedCode } from '@/components/artwork/PrintedCode'
import { artworkColors, MM } from '@/components/artwork/tokens'
import { posterText } from '@/i18n/posters'
import type { PosterContent } from '@/lib/poster-content'

interface PhotoWithCodeProps {
  content: PosterContent
  qrSizeMm: number
}

/** The photo beside the report's QR code. It takes the height that the text leaves free. */
export function PhotoWithCode({ content, qrSizeMm }: PhotoWithCodeProps): ReactNode {
  return (
    <View style={styles.row}>
      <ArtworkPhoto pet={content} iconSizeMm={qrSizeMm * 1.25} />
      <View style={styles.panel}>
        <View style={{ width: qrSizeMm * MM }}>
          <ArtworkText sizeMm={qrSizeMm * 0.18} weight="bold" align="center">
            {posterText.callToScan}
          </ArtworkText>
          <ArtworkText sizeMm={qrSizeMm * 0.08} align="center">
            {posterText.scanHint}
          </ArtworkText>
        </View>
        <PrintedCode link={content.link} sizeMm={qrSizeMm} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 3 * MM },
  panel: {
    justifyContent: 'center',
    paddingHorizontal: 1.5 * MM,
    borderWidth: 0.5 * MM,
    borderRadius: 3 * MM,
    borderColor: artworkColors.onSurface,
  },
})
