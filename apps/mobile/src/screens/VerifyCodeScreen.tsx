import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { z } from 'zod'

import { PasswordField } from '@/components/auth/AuthFields'
import { AuthLayout } from '@/components/auth/AuthLayout'
import { Button, FormError, FormTextField } from '@/components/ui'
import { useRequestCode, useVerifyCode } from '@/hooks/api/use-auth'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { authText } from '@/i18n/auth'
import { emailedCodeSchema, newPasswordSchema } from '@/lib/auth-forms'
import type { ScreenProps } from '@/navigation/types'
import { showErrorToast, showToast } from '@/store/toast-store'
import { fontFamilies } from '@/theme'

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email, password: chosenPassword } = route.params
  const requestCode = useRequestCode()
  const verifyCode = useVerifyCode()
  const form = useForm({
    resolver: zodResolver(
      z.object({
        code: emailedCodeSchema,
        password: chosenPassword ? newPasswordSchema : z.string(),
      })
    ),
    defaultValues: { code: '', password: chosenPassword ?? '' },
  })
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, ({ code, password }) =>
    verifyCode.mutateAsync({ email, code, password: password || undefined })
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
    <AuthLayout title={authText.verifyTitle} intro={authText.verifyIntro(email)}>
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label={authText.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        contentStyle={styles.code}
      />
      {isPasswordShown && (
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={authText.newPassword}
          onSubmitEditing={submitForm}
        />
      )}
      <FormError message={formError} />
      <Button label={authText.confirmCode} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        isCompact
        variant="text"
        label={authText.resendCode}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </AuthLayout>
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
