import { formatElapsedTime } from '../status-text'

test.each([
  ['2026-05-02T12:05Z', null],
  ['2026-05-02T11:59:30Z', null],
  ['2026-05-02T11:20Z', '40 minutes'],
  ['2026-05-02T08:10Z', '3 hours'],
  ['2026-05-01T11:00Z', '1 day'],
  ['2026-03-18T09:00Z', '45 days'],
])('formatElapsedTime(%s) at noon on 2 May is %s', (timestamp, expected) => {
  expect(formatElapsedTime(timestamp, new Date('2026-05-02T12:00Z'))).toBe(expected)
})
