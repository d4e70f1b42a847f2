import type { QueryKey } from '@tanstack/react-query'

import { getResponseData, type ApiClient } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'

interface PetsQuery {
  queryKey: QueryKey
  queryFn: () => Promise<Schemas['PetResponse'][]>
}

export function buildPetsQuery(api: ApiClient): PetsQuery {
  return {
    queryKey: queryKeys.pets,
    queryFn: async () => (await getResponseData(api.GET('/pets'))).items,
  }
}
