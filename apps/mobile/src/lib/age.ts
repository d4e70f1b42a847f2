import { parseISO } from 'date-fns/parseISO'

import { petText } from '@/i18n/pets'
import type { Pet } from '@/lib/api/types'
import { getToday } from '@/lib/dates'

type AgeFields = Partial<Pick<Pet, 'birthDate' | 'ageEstimateMonths' | 'ageEstimatedOn'>>

function countWholeMonths(startDate: string, endDate: string): number {
  const [start, end] = [parseISO(startDate), parseISO(endDate)]
  const monthCount =
    (end.getFullYear() - start.getFullYear()) * 12 + end.getMonth() - start.getMonth()
  return Math.max(0, end.getDate() < start.getDate() ? monthCount - 1 : monthCount)
}

export function computeAgeMonths(pet: AgeFields, today = getToday()): number | null {
  const { birthDate, ageEstimateMonths = null, ageEstimatedOn } = pet
  if (birthDate) return countWholeMonths(birthDate, today)
  if (ageEstimateMonths === null) return null
  return ageEstimateMonths + countWholeMonths(ageEstimatedOn ?? today, today)
}

export function formatAge(pet: AgeFields, today = getToday()): string | null {
  const ageMonths = computeAgeMonths(pet, today)
  return ageMonths === null ? null : petText.age(Math.floor(ageMonths / 12), ageMonths % 12)
}
