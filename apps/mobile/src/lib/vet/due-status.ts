import { differenceInMonths } from 'date-fns/differenceInMonths'
import { parseISO } from 'date-fns/parseISO'

import { vetText } from '@/i18n/vet'
import { countDaysBetween, formatMediumDate } from '@/lib/dates'
import { normalizeName } from '@/lib/normalize-name'

import type { VetRecord } from './types'

// Shorter than a month, so that a monthly treatment is not always marked.
const DUE_SOON_DAY_COUNT = 14

export interface DueStatus {
  level: 'overdue' | 'dueSoon' | 'scheduled'
  label: string
}

export interface RecordWithStatus {
  record: VetRecord
  /** Null if the record has no next-due date, or if a later record replaces it. */
  dueStatus: DueStatus | null
}

function formatOverdueDuration(nextDue: string, today: string): string {
  const monthCount = differenceInMonths(parseISO(today), parseISO(nextDue))
  if (monthCount >= 24) return vetText.yearCount(Math.floor(monthCount / 12))
  if (monthCount >= 2) return vetText.monthCount(monthCount)
  return vetText.dayCount(countDaysBetween(nextDue, today))
}

function computeDueStatus(nextDue: string, today: string): DueStatus {
  const dayCount = countDaysBetween(today, nextDue)
  if (dayCount < 0)
    return { level: 'overdue', label: vetText.overdueBy(formatOverdueDuration(nextDue, today)) }
  if (dayCount === 0) return { level: 'dueSoon', label: vetText.dueToday }
  if (dayCount <= DUE_SOON_DAY_COUNT)
    return { level: 'dueSoon', label: vetText.dueIn(vetText.dayCount(dayCount)) }
  return { level: 'scheduled', label: vetText.nextOn(formatMediumDate(nextDue)) }
}

/** The server's reminder job compares titles in the same way. */
function getSeriesKey({ type, title }: VetRecord): string {
  return `${type}:${normalizeName(title)}`
}

/** `records` must be sorted newest first. */
export function addDueStatuses(records: VetRecord[], today: string): RecordWithStatus[] {
  const seenSeriesKeys = new Set<string>()
  return records.map(record => {
    const seriesKey = getSeriesKey(record)
    const isReplaced = seenSeriesKeys.has(seriesKey)
    seenSeriesKeys.add(seriesKey)
    const dueStatus = record.nextDue && !isReplaced ? computeDueStatus(record.nextDue, today) : null
    return { record, dueStatus }
  })
}
