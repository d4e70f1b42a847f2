import { createContext, useCallback, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { layout, spacing } from '@/theme'

import { BottomBar } from './BottomBar'

// Keeps the hint and the first suggestion of a focused input above the keyboard.
const SPACE_BELOW_INPUT = 96

export const RevealErrorContext = createContext<((field: View) => void) | null>(null)

interface FormScrollViewProps {
  children: ReactNode
  /** The form's `formState.submitCount`. Each submit scrolls to the first field with an error. */
  submitCount?: number
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode
  contentStyle?: StyleProp<ViewStyle>
}

export function FormScrollView({
  children,
  submitCount = 0,
  footer,
  contentStyle,
}: FormScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const revealedSubmitCount = useRef(0)
  const [footerHeight, setFooterHeight] = useState(0)

  const revealError = useCallback(
    (field: View) => {
      if (revealedSubmitCount.current === submitCount || !contentRef.current) return
      revealedSubmitCount.current = submitCount
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - spacing.lg })
      )
    },
    [submitCount]
  )

  return (
    <RevealErrorContext.Provider value={revealError}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACE_BELOW_INPUT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={!footer && { paddingBottom: insets.bottom }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[layout.screenPadding, styles.content, contentStyle]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </RevealErrorContext.Provider>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } })
