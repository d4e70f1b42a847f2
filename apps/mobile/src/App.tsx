import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog'
import { ErrorBoundary } from '@/components/ui/ErrorBoundary'
import { Toast } from '@/components/ui/Toast'
import { RootNavigator } from '@/navigation/RootNavigator'
import { TagLinkListener } from '@/navigation/tag-links'
import { ServicesProvider, useServices } from '@/providers/ServicesProvider'
import { SessionProvider } from '@/providers/SessionProvider'
import { ThemeProvider } from '@/providers/ThemeProvider'
import type { Services } from '@/services'

/** The providers above it render no children until the fonts and the session have loaded. */
function SplashScreenDismissal(): null {
  const { splashScreen } = useServices()
  useEffect(() => {
    splashScreen.hideSplashScreen()
  }, [splashScreen])
  return null
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <TagLinkListener />
            <ThemeProvider>
              <ErrorBoundary onError={services.splashScreen.hideSplashScreen}>
                <SessionProvider>
                  <RootNavigator />
                  <SplashScreenDismissal />
                </SessionProvider>
              </ErrorBoundary>
              <ConfirmationDialog />
              <Toast />
            </ThemeProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
