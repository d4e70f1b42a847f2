import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'

import { queryKeys } from '@/lib/cache/query-keys'
import type { SelectedLocation } from '@/lib/device-location'
import { DEFAULT_RADIUS_KM, type RadiusKm } from '@/lib/distance'
import { useSession } from '@/providers/SessionProvider'
import type { Coordinates } from '@/services/location'
import { PermissionDeniedError } from '@/services/permissions'
import { showErrorToast } from '@/store/toast-store'

import { useDeviceLocationRequest } from './api/use-places'
import { useOnResume } from './use-connectivity'

// About 200 m. A smaller change is GPS noise, and would reload the list.
const MIN_MOVEMENT_DEGREES = 0.002
const DEFAULT_AREA: SearchArea = { location: null, radiusKm: DEFAULT_RADIUS_KM }

export interface SearchArea {
  location: SelectedLocation | null
  radiusKm: RadiusKm
}

interface SearchAreaState extends SearchArea {
  /** True if the area follows the device, and the last position request failed. */
  isPositionStale: boolean
  updateArea: (changes: Partial<SearchArea>) => void
  refreshPosition: () => void
}

function hasMoved(from: Coordinates, to: Coordinates): boolean {
  return Math.hypot(from.lat - to.lat, from.lng - to.lng) > MIN_MOVEMENT_DEGREES
}

/** The stored area of Lost Nearby. A device position is refreshed whenever the screen returns. */
export function useSearchArea(): SearchAreaState {
  const navigation = useNavigation()
  const { cache, queryClient } = useSession()
  const {
    mutate: requestLocation,
    reset: resetRequest,
    isError,
    isPending,
  } = useDeviceLocationRequest()
  const { data: area = DEFAULT_AREA } = useQuery<SearchArea>({
    queryKey: queryKeys.searchArea,
    queryFn: skipToken,
  })

  const updateArea = useCallback(
    (changes: Partial<SearchArea>) => {
      cache
        .updateQuery<SearchArea>(queryKeys.searchArea, (stored = DEFAULT_AREA) => ({
          ...stored,
          ...changes,
        }))
        .catch(showErrorToast)
    },
    [cache]
  )

  const refreshPosition = useCallback(() => {
    const previous = queryClient.getQueryData<SearchArea>(queryKeys.searchArea)?.location
    if (previous?.source !== 'device') return
    requestLocation(undefined, {
      onSuccess: location => {
        if (hasMoved(previous, location)) updateArea({ location })
      },
      onError: error => {
        if (error instanceof PermissionDeniedError) updateArea({ location: null })
      },
    })
  }, [queryClient, requestLocation, updateArea])

  useFocusEffect(refreshPosition)
  // Closing Android's "turn on location" dialog is a resume too, and must not reopen it.
  useOnResume(() => {
    if (navigation.isFocused() && !isError && !isPending) refreshPosition()
  })

  return {
    ...area,
    isPositionStale: isError,
    refreshPosition,
    updateArea: changes => {
      // Drops the result of a pending request, which would override the user's choice.
      if (changes.location) resetRequest()
      updateArea(changes)
    },
  }
}
