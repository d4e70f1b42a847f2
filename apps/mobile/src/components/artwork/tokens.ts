import { PixelRatio } from 'react-native'

import { PAGE_SIZE_MM } from '@/services/artwork'
import { lightTheme } from '@/theme'

// About 300 dots per inch.
const PIXELS_PER_MM = 12

/** One printed millimetre in layout units, so that a capture has the same pixels on any screen. */
export const MM = PIXELS_PER_MM / PixelRatio.get()

export const PAGE_SIZE = { width: PAGE_SIZE_MM.width * MM, height: PAGE_SIZE_MM.height * MM }

/** Artwork is printed on white paper, whichever theme the app is in. */
export const artworkColors = lightTheme.colors

export const CUT_LINE_WIDTH = 0.25 * MM
export const CUT_LINE_STYLE = {
  borderWidth: CUT_LINE_WIDTH,
  borderStyle: 'dashed',
  borderColor: artworkColors.onSurface,
} as const
