import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { useSession, useSessionState } from '@/providers/SessionProvider'

export function useAccount(): UseQueryResult<Schemas['AccountResponse']> {
  const { api } = useSession()
  return useQuery({
    queryKey: queryKeys.account,
    queryFn: () => getResponseData(api.GET('/account')),
  })
}

export function useUpdateAccount(): UseMutationResult<
  void,
  Error,
  Schemas['AccountUpdateRequest']
> {
  const { api, cache } = useSession()
  return useMutation({
    // One update at a time, since each response replaces the whole cached account.
    scope: { id: 'account' },
    mutationFn: async body => {
      const account = await getResponseData(api.PATCH('/account', { body }))
      await cache.updateQuery(queryKeys.account, () => account)
    },
  })
}

export function useExportAccount(): UseMutationResult<
  Schemas['AccountExportResponse'],
  Error,
  void
> {
  const { api } = useSession()
  return useMutation({ mutationFn: () => getResponseData(api.POST('/account/export')) })
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { deleteAccount } = useSessionState()
  return useMutation({ mutationFn: deleteAccount })
}
