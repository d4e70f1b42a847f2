import type { PermissionStatus } from './permissions'

export interface Coordinates {
  lat: number
  lng: number
}

export interface LocationService {
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /** Rejects if location is switched off. May never settle, so callers add a timeout. */
  getCurrentCoordinates: () => Promise<Coordinates>
  /** The ISO 3166-1 alpha-2 code in the device's region setting. Needs no permission. */
  getCountryCode: () => string | undefined
}
