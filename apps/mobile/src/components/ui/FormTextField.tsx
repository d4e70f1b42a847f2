import type { ReactNode } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '@/theme'

import { Field } from './Field'
import { TextInput, type TextInputProps } from './TextInput'

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextInputProps,
  'aria-label' | 'error'
> {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
  label: string
  hint?: string
  /** An icon button inside the input's right edge. */
  accessory?: ReactNode
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  accessory,
  ...inputProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.inputRow}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={hint}
          value={field.value}
          error={fieldState.invalid}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          contentStyle={accessory ? styles.contentBesideAccessory : undefined}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  inputRow: { justifyContent: 'center' },
  contentBesideAccessory: { paddingRight: TOUCH_TARGET_SIZE + spacing.xs },
  accessory: { position: 'absolute', right: spacing.xs },
})
