import type { Coordinates, LocationService } from '@/services/location'
import { PermissionDeniedError } from '@/services/permissions'

import { getResponseData, type ApiClient } from './api/client'
import { awaitWithTimeout } from './timeouts'

const LOCATION_TIMEOUT_MS = 10_000
const LABEL_TIMEOUT_MS = 2_000

export interface SelectedLocation extends Coordinates {
  /** A town or postcode. Null for a device position whose nearest town is unknown. */
  label: string | null
  source: 'device' | 'place'
}

/** Asks for permission if needed. The timeout starts once the user has answered. */
export async function requestDeviceCoordinates(location: LocationService): Promise<Coordinates> {
  if ((await location.requestPermission()) !== 'granted')
    throw new PermissionDeniedError('location')
  return awaitWithTimeout(location.getCurrentCoordinates(), LOCATION_TIMEOUT_MS)
}

/** Adds the nearest town's name to the device's position, unless the server is slow or offline. */
export async function requestDeviceLocation(
  location: LocationService,
  api: ApiClient
): Promise<SelectedLocation> {
  const coordinates = await requestDeviceCoordinates(location)
  const request = getResponseData(api.GET('/places/nearest', { params: { query: coordinates } }))
  const response = await awaitWithTimeout(request, LABEL_TIMEOUT_MS).catch(() => null)
  return { ...coordinates, label: response?.place?.name ?? null, source: 'device' }
}
