import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog'
import { ErrorBoundary } from '@/components/ui/ErrorBoundary'
import { Toast } from '@/components/ui/Toast'
import { RootNavigator } from '@/navigation/RootNavigator'
import { ServicesProvider } from '@/providers/ServicesProvider'
import { SessionProvider } from '@/providers/SessionProvider'
import { ThemeProvider } from '@/providers/ThemeProvider'
import type { Services } from '@/services'

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider value={services}>
            <ThemeProvider>
              <ErrorBoundary>
                <SessionProvider>
                  <RootNavigator />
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
