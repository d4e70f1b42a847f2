import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { useApi, useSession, useSessionState } from '@/providers/SessionProvider'

export function useRequestCode(): UseMutationResult<unknown, Error, Schemas['CodeRequest']> {
  const api = useApi()
  return useMutation({ mutationFn: body => api.POST('/auth/request-code', { body }) })
}

export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  Schemas['CodeVerificationRequest']
> {
  const api = useApi()
  const { signIn } = useSessionState()
  return useMutation({
    mutationFn: async body => signIn(await getResponseData(api.POST('/auth/verify', { body }))),
  })
}

export function usePasswordSignIn(): UseMutationResult<
  void,
  Error,
  Schemas['PasswordSignInRequest']
> {
  const api = useApi()
  const { signIn } = useSessionState()
  return useMutation({
    mutationFn: async body => signIn(await getResponseData(api.POST('/auth/password', { body }))),
  })
}

/** The server keeps the calling session, so the outbox and the push registration carry on. */
export function useChangePassword(): UseMutationResult<
  unknown,
  Error,
  Schemas['CodeVerificationRequest']
> {
  const { api } = useSession()
  return useMutation({ mutationFn: body => api.POST('/auth/verify', { body }) })
}
