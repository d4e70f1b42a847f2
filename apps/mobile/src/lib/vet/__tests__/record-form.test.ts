import { buildVetRecord } from '@dev/fakes/api/vet'

import { buildFollowUpValues } from '../record-form'

test.each([
  ['2025-03-01', '2026-03-01', '2027-03-10'],
  ['2026-01-31', '2026-02-28', '2026-04-10'],
  ['2026-02-20', '2026-03-06', '2026-03-24'],
  ['2026-02-20', '2026-01-01', null],
])('the follow-up of date=%s and nextDue=%s has nextDue=%s', (date, nextDue, expectedNextDue) => {
  const values = buildFollowUpValues(buildVetRecord({ date, nextDue }), '2026-03-10')

  expect(values.nextDue).toBe(expectedNextDue)
})
