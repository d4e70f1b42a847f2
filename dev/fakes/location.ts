import type { Coordinates, LocationService } from '@/services/location'

import { FakePermission } from './permissions'

export class FakeLocation extends FakePermission implements LocationService {
  coordinates: Coordinates = { lat: 53.8213, lng: -1.579 }

  getCurrentCoordinates = (): Promise<Coordinates> => Promise.resolve(this.coordinates)

  getCountryCode = (): string => 'GB'
}
