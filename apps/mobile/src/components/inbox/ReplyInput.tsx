import type { ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import { spacing, TOUCH_TARGET_SIZE, typography, useAppTheme } from '@/theme'

const MAX_HEIGHT = 140

interface ReplyInputProps {
  value: string
  onChangeText: (text: string) => void
}

/** Takes its height from an invisible copy of `value`, so that it also fits text set by code. */
export function ReplyInput({ value, onChangeText }: ReplyInputProps): ReactNode {
  const { colors, dark } = useAppTheme()
  return (
    <View style={styles.container}>
      <Text aria-hidden style={[styles.text, styles.invisible]}>{`${value} `}</Text>
      <TextInput
        multiline
        aria-label={inboxText.replyPlaceholder}
        placeholder={inboxText.replyPlaceholder}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        style={[
          StyleSheet.absoluteFill,
          typography.body,
          styles.text,
          { color: colors.onSurface, borderColor: colors.outline },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, maxHeight: MAX_HEIGHT, overflow: 'hidden' },
  text: {
    paddingHorizontal: spacing.lg,
    paddingTop: 9,
    paddingBottom: 9,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  invisible: { opacity: 0 },
})
