import type { QueryKey } from '@tanstack/react-query'

import { getResponseData, type ApiClient } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'

interface PhotosQuery {
  queryKey: QueryKey
  queryFn: () => Promise<Schemas['PhotoResponse'][]>
}

export function buildPhotosQuery(api: ApiClient, petId: string): PhotosQuery {
  return {
    queryKey: queryKeys.photos(petId),
    queryFn: async () => {
      const request = api.GET('/pets/{pet_id}/photos', { params: { path: { pet_id: petId } } })
      return (await getResponseData(request)).items
    },
  }
}
