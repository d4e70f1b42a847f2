import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper'

import { darkColors, fixedColors, lightColors } from './colors'
import { fontFamilies } from './tokens'

export { fixedColors, type ColorName, type Tone } from './colors'
export * from './tokens'

type AppTheme = MD3Theme & { colors: typeof lightColors }

function createTheme(baseTheme: MD3Theme, colors: typeof lightColors): AppTheme {
  const { surface } = colors
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimary: colors.background,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      onBackground: colors.onSurface,
      backdrop: fixedColors.photoScrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}

export const lightTheme = createTheme(MD3LightTheme, lightColors)
export const darkTheme = createTheme(MD3DarkTheme, darkColors)

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>()
}
