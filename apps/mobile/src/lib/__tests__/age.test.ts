import { formatAge } from '../age'

test.each([
  ['2022-10-10', '2 y 3 m'],
  ['2022-10-11', '2 y 2 m'],
  ['2025-01-10', '0 y 0 m'],
])('a pet born on %s is %s old on 2025-01-10', (birthDate, expectedAge) => {
  expect(formatAge({ birthDate }, '2025-01-10')).toBe(expectedAge)
})

test('an estimate grows from the date on which it was made', () => {
  expect(formatAge({ ageEstimateMonths: 24, ageEstimatedOn: '2024-01-10' }, '2025-01-10')).toBe(
    '3 y 0 m'
  )
})

test('a pet with no birth date or estimate has no age', () => {
  expect(formatAge({})).toBeNull()
})
