import { zodResolver } from '@hookform/resolvers/zod'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { EmailField, PasswordField } from '@/components/auth/AuthFields'
import { AuthLayout } from '@/components/auth/AuthLayout'
import { Button, SubmitButton } from '@/components/ui'
import { usePasswordSignIn } from '@/hooks/api/use-auth'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { authText } from '@/i18n/auth'
import { emailSchema } from '@/lib/auth-forms'
import type { CodePurpose, ScreenProps } from '@/navigation/types'

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, authText.passwordRequired),
})

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  })
  const submission = useFormSubmit(form, usePasswordSignIn().mutateAsync)

  function openCodeRequest(purpose: CodePurpose): void {
    navigation.navigate('RequestCode', { purpose, email: form.getValues('email') })
  }

  return (
    <AuthLayout title={authText.signInTitle} intro={authText.signInIntro}>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={authText.password}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton submission={submission} label={authText.signIn} />
      <Button
        variant="tonal"
        icon={Mail}
        label={authText.useCode}
        onPress={() => openCodeRequest('signIn')}
      />
      <Button
        isCompact
        variant="text"
        label={authText.forgotPassword}
        onPress={() => openCodeRequest('resetPassword')}
      />
    </AuthLayout>
  )
}
