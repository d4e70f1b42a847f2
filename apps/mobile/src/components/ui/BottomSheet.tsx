import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { commonText } from '@/i18n/common'
import { durations, layout, radii, spacing, useAppTheme } from '@/theme'

import { IconButton } from './IconButton'
import { ScreenModal } from './ScreenModal'
import { Text } from './Text'

interface BottomSheetProps {
  title: string
  onClose: () => void
  /** Rendered in a portal, one frame late. Keep the state of a text input inside a child. */
  children: ReactNode
}

/** Open for as long as it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()

  return (
    <ScreenModal onClose={onClose}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={FadeInDown.duration(durations.normal)}
          style={[layout.column, styles.sheet, { backgroundColor: colors.background }]}
        >
          <View style={[layout.row, styles.header]}>
            <Text role="heading" variant="title" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={commonText.close} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              layout.screenPadding,
              layout.stack,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </ScreenModal>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
})
