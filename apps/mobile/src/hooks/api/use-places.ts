import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { requestDeviceLocation, type SelectedLocation } from '@/lib/device-location'
import { useServices } from '@/providers/ServicesProvider'
import { useApi } from '@/providers/SessionProvider'

export function usePlaceSuggestions(text: string): UseQueryResult<Schemas['PlaceResponse'][]> {
  const api = useApi()
  const { location } = useServices()
  return useQuery({
    queryKey: queryKeys.placeSuggestions(text),
    queryFn: async () => {
      const query = { q: text, country: location.getCountryCode() }
      return (await getResponseData(api.GET('/places', { params: { query } }))).items
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}

export function useDeviceLocationRequest(): UseMutationResult<SelectedLocation, Error, void> {
  const api = useApi()
  const { location } = useServices()
  return useMutation({ mutationFn: () => requestDeviceLocation(location, api) })
}
