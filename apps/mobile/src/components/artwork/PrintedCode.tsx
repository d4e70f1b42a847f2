import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { QrCode } from '@/components/tags/QrCode'
import { formatTagCode } from '@/lib/tag-code'

import { ArtworkText } from './ArtworkText'
import { MM } from './tokens'

/** Without its quiet zone the symbol is 22 mm wide, so it exceeds 20 mm on a page scaled to fit. */
export const MIN_QR_SIZE_MM = 28

interface PrintedCodeProps {
  link: { code: string; url: string }
  /** The QR code's side length, including the quiet zone. */
  sizeMm: number
}

/** A QR code above the short code and the site's address, for those who cannot scan it. */
export function PrintedCode({ link, sizeMm }: PrintedCodeProps): ReactNode {
  return (
    <View style={[styles.container, { width: sizeMm * MM }]}>
      <QrCode url={link.url} size={sizeMm * MM} />
      <ArtworkText sizeMm={sizeMm * 0.105} weight="bold" align="center">
        {formatTagCode(link.code)}
      </ArtworkText>
      <ArtworkText sizeMm={sizeMm * 0.08} align="center">
        {new URL(link.url).host}
      </ArtworkText>
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } })
