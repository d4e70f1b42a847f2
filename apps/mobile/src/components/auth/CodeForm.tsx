import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { z } from 'zod'

import { Button, FormTextField, SubmitButton } from '@/components/ui'
import { useRequestCode } from '@/hooks/api/use-auth'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { authText } from '@/i18n/auth'
import type { Schemas } from '@/lib/api/types'
import { emailedCodeSchema, newPasswordSchema } from '@/lib/auth-forms'
import { showErrorToast, showToast } from '@/store/toast-store'
import { fontFamilies } from '@/theme'

import { PasswordField } from './AuthFields'

interface CodeFormProps {
  email: string
  /** Sent with the code, and becomes the account's password. */
  newPassword?: string
  onSubmit: (body: Schemas['CodeVerificationRequest']) => Promise<unknown>
}

export function CodeForm({ email, newPassword, onSubmit }: CodeFormProps): ReactNode {
  const requestCode = useRequestCode()
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: emailedCodeSchema,
        password: newPassword ? newPasswordSchema : z.string(),
      })
    ),
    defaultValues: { code: '', password: newPassword ?? '' },
  })
  const submission = useFormSubmit(form, ({ code, password }) =>
    onSubmit({ email, code, password: password || undefined })
  )
  const { errors, dirtyFields } = form.formState
  // The server judges the password together with the code, so a refused one is corrected here.
  const isPasswordShown = Boolean(errors.password ?? dirtyFields.password)

  function resendCode(): void {
    requestCode.mutate(
      { email },
      { onSuccess: () => showToast(authText.codeResent), onError: showErrorToast }
    )
  }

  return (
    <>
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label={authText.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
        contentStyle={styles.code}
      />
      {isPasswordShown && (
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={authText.newPassword}
          onSubmitEditing={submission.submitForm}
        />
      )}
      <SubmitButton submission={submission} label={authText.confirmCode} />
      <Button
        isCompact
        variant="text"
        label={authText.resendCode}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </>
  )
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fontFamilies.semibold,
    fontSize: 24,
    letterSpacing: 8,
    textAlign: 'center',
  },
})
