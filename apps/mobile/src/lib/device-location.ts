import type { Coordinates, LocationService } from '@/services/location'
import { PermissionDeniedError } from '@/services/permissions'

const LOCATION_TIMEOUT_MS = 10_000

/** Asks for permission if needed. The timeout starts once the user has answered. */
export async function requestDeviceCoordinates(location: LocationService): Promise<Coordinates> {
  if ((await location.requestPermission()) !== 'granted')
    throw new PermissionDeniedError('location')

  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No location after timeout of ${LOCATION_TIMEOUT_MS} ms`)),
      LOCATION_TIMEOUT_MS
    )
    location
      .getCurrentCoordinates()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId))
  })
}
