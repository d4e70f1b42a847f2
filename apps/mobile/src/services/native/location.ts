import { getLocales } from 'expo-localization'
import * as Location from 'expo-location'

import type { LocationService } from '@/services/location'

import { getPermissionStatus, requestMissingPermission } from './permissions'

// A new GPS fix can take longer than the timeout indoors.
const RECENT_POSITION_OPTIONS = { maxAge: 30_000, requiredAccuracy: 50 }

export const location: LocationService = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: () =>
    requestMissingPermission(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync
    ),
  getCurrentCoordinates: async () => {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }))
    return { lat: coords.latitude, lng: coords.longitude }
  },
  // A region may also be a numeric area, such as 419 for Latin America.
  getCountryCode: () => getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0],
}
