import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query'

import { getResponseData } from '@/lib/api/client'
import type { Pet, Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import type { RadiusKm } from '@/lib/distance'
import { useSession } from '@/providers/SessionProvider'
import type { Coordinates } from '@/services/location'

export interface NearbyFilter extends Coordinates {
  radius: RadiusKm
  species?: Pet['species']
}

export function useNearbyReports(
  filter: NearbyFilter
): UseInfiniteQueryResult<Schemas['NearbyReportResponse'][]> {
  const { api } = useSession()
  const isFocused = useIsFocused()
  return useInfiniteQuery({
    queryKey: queryKeys.nearbyReports(filter),
    queryFn: ({ pageParam: cursor }) =>
      getResponseData(api.GET('/lost', { params: { query: { ...filter, cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    // Becoming enabled refetches, so the list is current whenever the tab is opened.
    enabled: isFocused,
    gcTime: 0,
  })
}
