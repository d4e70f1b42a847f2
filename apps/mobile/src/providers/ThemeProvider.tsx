import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { darkTheme, lightTheme } from '@/theme'

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme

  if (!areFontsLoaded && !fontError) return null
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  )
}
