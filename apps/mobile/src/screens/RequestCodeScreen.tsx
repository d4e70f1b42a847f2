import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { LegalLinks } from '@/components/account/LegalLinks'
import { EmailField, PasswordField } from '@/components/auth/AuthFields'
import { AuthLayout } from '@/components/auth/AuthLayout'
import { Button, SubmitButton, Text } from '@/components/ui'
import { useRequestCode } from '@/hooks/api/use-auth'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { authText } from '@/i18n/auth'
import { emailSchema, newPasswordSchema } from '@/lib/auth-forms'
import type { ScreenProps } from '@/navigation/types'
import { setNewPassword } from '@/store/new-password-store'

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactNode {
  const { purpose } = route.params
  const hasPassword = purpose !== 'signIn'
  const requestCode = useRequestCode()
  const form = useForm({
    resolver: zodResolver(
      z.object({ email: emailSchema, password: hasPassword ? newPasswordSchema : z.string() })
    ),
    defaultValues: { email: route.params.email ?? '', password: '' },
  })
  const submission = useFormSubmit(form, async ({ email, password }) => {
    await requestCode.mutateAsync({ email })
    setNewPassword(hasPassword ? password : undefined)
    navigation.navigate('VerifyCode', { email })
  })
  useEffect(() => () => setNewPassword(undefined), [])

  return (
    <AuthLayout {...authText.codeRequest[purpose]}>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType={hasPassword ? 'next' : 'send'}
        onSubmitEditing={hasPassword ? () => form.setFocus('password') : submission.submitForm}
      />
      {hasPassword && (
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={purpose === 'signUp' ? authText.password : authText.newPassword}
          onSubmitEditing={submission.submitForm}
        />
      )}
      <SubmitButton submission={submission} label={authText.sendCode} />
      {purpose === 'signUp' && (
        <Button
          isCompact
          variant="text"
          label={authText.skipPassword}
          onPress={() => navigation.setParams({ purpose: 'signIn' })}
        />
      )}
      {/* Shown for every purpose, since confirming a code for a new email creates an account. */}
      <View>
        <Text variant="small" color="onSurfaceVariant" align="center">
          {authText.termsAgreement}
        </Text>
        <LegalLinks />
      </View>
    </AuthLayout>
  )
}
