import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { FormTextField, IconButton } from '@/components/ui'
import type { FormTextFieldProps } from '@/components/ui/FormTextField'
import { authText } from '@/i18n/auth'

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>
): ReactNode {
  return (
    <FormTextField
      label={authText.email}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  )
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FormTextFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isVisible, setIsVisible] = useState(false)
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? authText.passwordHint : undefined}
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? authText.hidePassword : authText.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
