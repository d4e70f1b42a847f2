import { placesText } from '@/i18n/places'

import type { Schemas } from './api/types'

export const RADIUS_STEPS_KM = [5, 10, 25, 50] as const
export const DEFAULT_RADIUS_KM = 10

export type RadiusKm = (typeof RADIUS_STEPS_KM)[number]
export type DistanceUnit = Schemas['AccountResponse']['distanceUnit']

const KILOMETRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 }

/** Uses whole units, since public positions are only accurate to about 1 km. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = distanceKm / KILOMETRES_PER_UNIT[unit]
  return distance < 1
    ? placesText.underOneUnit(unit)
    : placesText.distance(Math.round(distance), unit)
}
