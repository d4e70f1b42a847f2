import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { PasswordField } from '@/components/auth/AuthFields'
import { CodeForm } from '@/components/auth/CodeForm'
import { SubmitButton, Text } from '@/components/ui'
import { useChangePassword, useRequestCode } from '@/hooks/api/use-auth'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { accountText } from '@/i18n/account'
import { authText } from '@/i18n/auth'
import type { Schemas } from '@/lib/api/types'
import { newPasswordSchema } from '@/lib/auth-forms'
import { showToast } from '@/store/toast-store'

const formSchema = z.object({ password: newPasswordSchema })

interface ChangePasswordFormProps {
  email: string
  onSaved: () => void
}

/** Takes the new password first, then the emailed code that confirms it. */
export function ChangePasswordForm({ email, onSaved }: ChangePasswordFormProps): ReactNode {
  const requestCode = useRequestCode()
  const changePassword = useChangePassword()
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } })
  const submission = useFormSubmit(form, () => requestCode.mutateAsync({ email }))

  async function savePassword(body: Schemas['CodeVerificationRequest']): Promise<void> {
    await changePassword.mutateAsync(body)
    showToast(accountText.passwordChanged)
    onSaved()
  }

  if (requestCode.isSuccess)
    return (
      <>
        <Text color="onSurfaceVariant">{authText.verifyIntro(email)}</Text>
        <CodeForm email={email} newPassword={form.getValues('password')} onSubmit={savePassword} />
      </>
    )
  return (
    <>
      <Text color="onSurfaceVariant">{authText.codeRequest.resetPassword.intro}</Text>
      <PasswordField
        isNew
        autoFocus
        control={form.control}
        name="password"
        label={authText.newPassword}
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton submission={submission} label={authText.sendCode} />
    </>
  )
}
