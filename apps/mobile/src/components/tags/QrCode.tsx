import type { ReactNode } from 'react'
import { View } from 'react-native'
import QrCodeSvg from 'react-native-qrcode-svg'

import { fixedColors } from '@/theme'

// A tag link needs at least 29 modules a side, so this leaves a quiet zone of at least 4.
const QUIET_ZONE_RATIO = 4 / (29 + 2 * 4)

interface QrCodeProps {
  url: string
  /** The side length, including the quiet zone. */
  size: number
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ url, size }: QrCodeProps): ReactNode {
  const padding = Math.ceil(size * QUIET_ZONE_RATIO)
  return (
    <View style={{ padding, backgroundColor: fixedColors.white }}>
      <QrCodeSvg value={url} size={size - 2 * padding} ecl="M" color={fixedColors.black} />
    </View>
  )
}
