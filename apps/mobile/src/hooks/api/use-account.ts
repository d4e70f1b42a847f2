import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { useSession } from '@/providers/SessionProvider'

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
    mutationFn: async body => {
      const account = await getResponseData(api.PATCH('/account', { body }))
      await cache.updateQuery(queryKeys.account, () => account)
    },
  })
}
