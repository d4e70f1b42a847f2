import type { QueryKey } from '@tanstack/react-query'

import { getResponseData, type ApiClient } from '@/lib/api/client'
import { queryKeys } from '@/lib/cache/query-keys'

import type { VetInfo, VetRecord } from './types'

interface QueryDefinition<Data> {
  queryKey: QueryKey
  queryFn: () => Promise<Data>
}

export function buildVetInfoQuery(api: ApiClient, petId: string): QueryDefinition<VetInfo> {
  const params = { path: { pet_id: petId } }
  return {
    queryKey: queryKeys.vetInfo(petId),
    queryFn: () => getResponseData(api.GET('/pets/{pet_id}/vet-info', { params })),
  }
}

export function buildVetRecordsQuery(api: ApiClient, petId: string): QueryDefinition<VetRecord[]> {
  const params = { path: { pet_id: petId } }
  return {
    queryKey: queryKeys.vetRecords(petId),
    queryFn: async () =>
      (await getResponseData(api.GET('/pets/{pet_id}/vet-records', { params }))).items,
  }
}
