import type { ReactNode } from 'react'
import type { TextProps as NativeTextProps } from 'react-native'
import { Text as PaperText } from 'react-native-paper'

import { fontFamilies, typography, useAppTheme, type ColorName } from '@/theme'

interface TextProps extends NativeTextProps {
  children: ReactNode
  variant?: keyof typeof typography
  weight?: keyof typeof fontFamilies
  color?: ColorName
  align?: 'center' | 'right'
}

export function Text({
  variant = 'body',
  weight,
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color] },
        align && { textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  )
}
