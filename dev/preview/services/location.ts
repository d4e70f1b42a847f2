import type { Coordinates, LocationService } from '@/services/location'
import type { PermissionStatus } from '@/services/permissions'

const DEMO_COORDINATES = { lat: 53.8213, lng: -1.579 }

/** North Leeds, where the demo data's lost pets are. */
const demoLocation: LocationService = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  getCurrentCoordinates: () => Promise.resolve(DEMO_COORDINATES),
  getCountryCode: () => 'GB',
}

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' })
  return state === 'prompt' ? 'undetermined' : state
}

function getCurrentCoordinates(): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => reject(new Error(`Geolocation failed with code=${code}`))
    )
  )
}

const browserLocation: LocationService = {
  getPermission,
  requestPermission: async () => {
    // A browser shows its prompt only for a position request.
    if ((await getPermission()) === 'undetermined') await getCurrentCoordinates().catch(() => null)
    return getPermission()
  },
  getCurrentCoordinates,
  getCountryCode: () => /-([A-Z]{2})\b/.exec(navigator.language)?.[1],
}

const isDemoLocation = new URLSearchParams(window.location.search).get('location') === 'leeds'

export const location = isDemoLocation ? demoLocation : browserLocation
