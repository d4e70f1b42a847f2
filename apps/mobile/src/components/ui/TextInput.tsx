import type { ReactNode, Ref } from 'react'
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native'
import {
  TextInput as PaperTextInput,
  type TextInputProps as PaperTextInputProps,
} from 'react-native-paper'

import { radii, spacing, useAppTheme } from '@/theme'

export type TextInputProps = Omit<PaperTextInputProps, 'label' | 'ref'> & {
  'aria-label': string
  ref?: Ref<NativeTextInput>
}

export function TextInput({
  style,
  outlineStyle,
  contentStyle,
  ...props
}: TextInputProps): ReactNode {
  const { colors, dark } = useAppTheme()
  return (
    <PaperTextInput
      dense
      mode="outlined"
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[{ backgroundColor: colors.surface }, styles.rounded, style]}
      outlineStyle={[styles.rounded, outlineStyle]}
      contentStyle={[styles.content, props.multiline && styles.multiline, contentStyle]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.control },
  content: { minHeight: 48, minWidth: 0 },
  multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
})
