import * as Location from 'expo-location'

import type { LocationService } from '@/services/location'

import { getPermissionStatus } from './permissions'

export const location: LocationService = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getCurrentCoordinates: async () => {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
    return { lat: coords.latitude, lng: coords.longitude }
  },
}
