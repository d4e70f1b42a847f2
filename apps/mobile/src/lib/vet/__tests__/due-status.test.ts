import { buildVetRecord } from '@dev/fakes/api/vet'

import { addDueStatuses } from '../due-status'
import type { VetRecord } from '../types'

const TODAY = '2026-03-10'

test.each([
  ['2023-01-01', 'overdue', 'Overdue by 3 years'],
  ['2025-12-01', 'overdue', 'Overdue by 3 months'],
  ['2026-03-09', 'overdue', 'Overdue by 1 day'],
  ['2026-03-10', 'dueSoon', 'Due today'],
  ['2026-03-24', 'dueSoon', 'Due in 14 days'],
  ['2026-03-25', 'scheduled', 'Next 25 Mar 2026'],
])('nextDue=%s is %s', (nextDue, level, label) => {
  const [item] = addDueStatuses([buildVetRecord({ nextDue })], TODAY)

  expect(item?.dueStatus).toEqual({ level, label })
})

function getLevelAfterLaterRecord(laterFields: Partial<VetRecord>) {
  const earlierRecord = buildVetRecord({ title: 'Rabies booster', nextDue: '2026-01-01' })
  return addDueStatuses([buildVetRecord(laterFields), earlierRecord], TODAY)[1]?.dueStatus?.level
}

test.each(['Rabies booster', 'rabies BOOSTER', 'Rabies  booster', 'Rabies\u00a0booster'])(
  'a later record with title=%j clears the status',
  title => {
    expect(getLevelAfterLaterRecord({ title })).toBeUndefined()
  }
)

test('a later record of another type leaves the status', () => {
  expect(getLevelAfterLaterRecord({ title: 'Rabies booster', type: 'visit' })).toBe('overdue')
})
