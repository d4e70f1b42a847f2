import type { ReactNode } from 'react'

import { AuthLayout } from '@/components/auth/AuthLayout'
import { CodeForm } from '@/components/auth/CodeForm'
import { useVerifyCode } from '@/hooks/api/use-auth'
import { authText } from '@/i18n/auth'
import type { ScreenProps } from '@/navigation/types'

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email, password } = route.params
  const verifyCode = useVerifyCode()
  return (
    <AuthLayout title={authText.verifyTitle} intro={authText.verifyIntro(email)}>
      <CodeForm email={email} newPassword={password} onSubmit={verifyCode.mutateAsync} />
    </AuthLayout>
  )
}
