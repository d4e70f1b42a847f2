import { useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { Text } from 'react-native'

import { fontFamilies, type ColorName } from '@/theme'

import { artworkColors, MM } from './tokens'

const LINE_HEIGHT_RATIO = 1.25
const SHRINK_FACTOR = 0.94
const MIN_SCALE = 0.2

interface ArtworkTextProps {
  children: string
  /** The largest font size. */
  sizeMm: number
  /**
   * The text shrinks until it is no taller than this many lines of `sizeMm`. The parent must be
   * taller than that, because native layout clamps the measured height to the parent's.
   */
  lineCount?: number
  weight?: keyof typeof fontFamilies
  color?: ColorName
  align?: 'center'
}

function ShrinkingText({
  children,
  sizeMm,
  lineCount = 1,
  weight = 'medium',
  color = 'onSurface',
  align,
}: ArtworkTextProps): ReactNode {
  const textRef = useRef<Text>(null)
  const [scale, setScale] = useState(1)
  const fontSize = sizeMm * MM * scale
  // Layout rounds each line, and offsetHeight rounds the total.
  const maxHeight = (sizeMm * MM * LINE_HEIGHT_RATIO + 1) * lineCount + 1

  // Repeats before the first paint, so a capture never sees an intermediate size.
  useLayoutEffect(() => {
    const isTooTall = textRef.current !== null && textRef.current.offsetHeight > maxHeight
    if (isTooTall && scale > MIN_SCALE) setScale(scale * SHRINK_FACTOR)
  }, [maxHeight, scale])

  return (
    <Text
      ref={textRef}
      allowFontScaling={false}
      style={{
        alignSelf: 'stretch',
        fontSize,
        lineHeight: fontSize * LINE_HEIGHT_RATIO,
        fontFamily: fontFamilies[weight],
        color: artworkColors[color],
        textAlign: align,
        includeFontPadding: false,
      }}
    >
      {children}
    </Text>
  )
}

/** Text that is never cut off, and that ignores the theme and the system's text size. */
export function ArtworkText(props: ArtworkTextProps): ReactNode {
  // The key restarts changed text at the largest size.
  return <ShrinkingText key={props.children} {...props} />
}
