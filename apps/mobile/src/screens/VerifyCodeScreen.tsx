import type { ReactNode } from 'react'

import { AuthLayout } from '@/components/auth/AuthLayout'
import { CodeForm } from '@/components/auth/CodeForm'
import { useVerifyCode } from '@/hooks/api/use-auth'
import { authText } from '@/i18n/auth'
import type { ScreenProps } from '@/navigation/types'
import { useNewPasswordStore } from '@/store/new-password-store'

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params
  const { newPassword } = useNewPasswordStore()
  const verifyCode = useVerifyCode()
  return (
    <AuthLayout title={authText.verifyTitle} intro={authText.verifyIntro(email)}>
      <CodeForm email={email} newPassword={newPassword} onSubmit={verifyCode.mutateAsync} />
    </AuthLayout>
  )
}
