import { buildDirectionsUrl, describeOffset } from '../shared-location'

test.each([
  [{ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }, '2.1 km east of last seen'],
  [{ lat: 0, lng: 0 }, { lat: 1, lng: -0.01 }, '111 km north of last seen'],
  [{ lat: 0, lng: 0 }, { lat: -0.00897, lng: 0 }, '1.0 km south of last seen'],
  [{ lat: 0, lng: 0 }, { lat: 0.0001, lng: 0 }, 'At the last-seen point'],
])('describeOffset from %j to %j is "%s"', (lastSeen, point, expected) => {
  expect(describeOffset(lastSeen, point, 'km')).toBe(expected)
})

test.each([
  ['ios', 'maps://?daddr=53.821300,-1.579000'],
  ['android', 'geo:53.821300,-1.579000?q=53.821300,-1.579000'],
])('buildDirectionsUrl on %s is %s', (platform, expected) => {
  expect(buildDirectionsUrl({ lat: 53.8213, lng: -1.579 }, platform)).toBe(expected)
})
