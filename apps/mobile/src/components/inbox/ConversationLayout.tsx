import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Screen } from '@/components/ui'
import { layout } from '@/theme'

/** A screen whose last child stays directly above the keyboard. */
export function ConversationLayout({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top - insets.bottom}
        style={layout.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </Screen>
  )
}
