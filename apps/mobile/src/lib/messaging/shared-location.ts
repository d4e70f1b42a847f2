import { inboxText } from '@/i18n/inbox'
import type { DistanceUnit } from '@/lib/distance'
import type { Coordinates } from '@/services/location'

const EARTH_RADIUS_METRES = 6_371_000
const RADIANS_PER_DEGREE = Math.PI / 180
// Below this, the direction between two phone positions is measurement noise.
const MIN_OFFSET_METRES = 20
const UNIT_SCALES = {
  km: { metresPerUnit: 1000, shortUnit: 'm', metresPerShortUnit: 1 },
  mi: { metresPerUnit: 1609.344, shortUnit: 'yd', metresPerShortUnit: 0.9144 },
} as const

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`
}

/** Returns the great-circle distance and the initial bearing, clockwise from north. */
function computeOffset(from: Coordinates, to: Coordinates): { metres: number; degrees: number } {
  const fromLat = from.lat * RADIANS_PER_DEGREE
  const toLat = to.lat * RADIANS_PER_DEGREE
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE
  const { sin, cos } = Math
  // The unit vector of `to` in the east-north-up frame of `from`.
  const east = cos(toLat) * sin(deltaLng)
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(deltaLng)
  const up = sin(fromLat) * sin(toLat) + cos(fromLat) * cos(toLat) * cos(deltaLng)
  return {
    metres: EARTH_RADIUS_METRES * Math.atan2(Math.hypot(east, north), up),
    degrees: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
  }
}

function formatPreciseDistance(metres: number, unit: DistanceUnit): string {
  const { metresPerUnit, shortUnit, metresPerShortUnit } = UNIT_SCALES[unit]
  const shortDistance = Math.round(metres / metresPerShortUnit / 10) * 10
  if (shortDistance < 1000) return `${shortDistance} ${shortUnit}`
  const distance = metres / metresPerUnit
  return `${distance.toFixed(distance < 10 ? 1 : 0)} ${unit}`
}

/** Returns text such as "320 m north-east of last seen". */
export function describeOffset(
  lastSeen: Coordinates,
  point: Coordinates,
  unit: DistanceUnit
): string {
  const { atLastSeen, compassPoints, fromLastSeen } = inboxText.location
  const { metres, degrees } = computeOffset(lastSeen, point)
  if (metres < MIN_OFFSET_METRES) return atLastSeen
  // A bearing that rounds to 360 degrees is north.
  const direction = compassPoints[Math.round(degrees / 45)] ?? compassPoints[0]
  return fromLastSeen(formatPreciseDistance(metres, unit), direction)
}

/** Returns a link for Apple Maps on iOS, and for the default maps app elsewhere. */
export function buildDirectionsUrl({ lat, lng }: Coordinates, platform: string): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`
  return platform === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`
}
