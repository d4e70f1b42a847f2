import { formatDistance } from '../distance'

test.each([
  [0.99, 'km', 'Under 1 km'],
  [1, 'km', '1 km'],
  [4.5, 'km', '5 km'],
  [1.5, 'mi', 'Under 1 mi'],
  [50, 'mi', '31 mi'],
] as const)('%d km in %s is "%s"', (distanceKm, unit, expectedText) => {
  expect(formatDistance(distanceKm, unit)).toBe(expectedText)
})
