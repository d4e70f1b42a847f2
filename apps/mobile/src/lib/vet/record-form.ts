import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { parseISO } from 'date-fns/parseISO'
import { z } from 'zod'

import { vetText } from '@/i18n/vet'
import maxLengths from '@/lib/api/max-lengths.json'
import {
  addToCalendarDate,
  countDaysBetween,
  getToday,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
} from '@/lib/dates'
import { createTextSchema } from '@/lib/validation'
import type { PickedPhoto } from '@/services/photos'

import { VET_RECORD_TYPES, type VetRecord } from './types'

const calendarDateSchema = z
  .string()
  .refine(date => date >= MIN_CALENDAR_DATE && date <= MAX_CALENDAR_DATE, vetText.invalidYear)

export const recordFormSchema = z.object({
  type: z.enum(VET_RECORD_TYPES),
  title: createTextSchema(maxLengths.VetRecordCreateRequest.title).min(1, vetText.titleRequired),
  date: calendarDateSchema,
  nextDue: calendarDateSchema.nullable(),
  notes: createTextSchema(maxLengths.VetRecordCreateRequest.notes),
  /** `pickedPhoto` is set until the photo has been saved. */
  attachment: z
    .object({ photoId: z.string(), pickedPhoto: z.custom<PickedPhoto>().optional() })
    .nullable(),
})

export type RecordFormValues = z.infer<typeof recordFormSchema>

/** `record` is undefined for a new record. */
export function buildRecordFormValues(record?: VetRecord): RecordFormValues {
  return {
    type: record?.type ?? 'vaccination',
    title: record?.title ?? '',
    date: record?.date ?? getToday(),
    nextDue: record?.nextDue ?? null,
    notes: record?.notes ?? '',
    attachment: record?.attachmentPhotoId ? { photoId: record.attachmentPhotoId } : null,
  }
}

/** Adds the record's interval to `startDate`: as whole months if possible, otherwise as days. */
function repeatInterval({ date, nextDue }: VetRecord, startDate: string): string | null {
  if (!nextDue || nextDue <= date) return null
  const months = differenceInCalendarMonths(parseISO(nextDue), parseISO(date))
  return addToCalendarDate(date, { months }) === nextDue
    ? addToCalendarDate(startDate, { months })
    : addToCalendarDate(startDate, { days: countDaysBetween(date, nextDue) })
}

/** Returns the values of a new record that replaces `record`. */
export function buildFollowUpValues(record: VetRecord, today = getToday()): RecordFormValues {
  // A record with an earlier date would not replace it.
  const date = record.date > today ? record.date : today
  const { type, title } = record
  return { ...buildRecordFormValues(), type, title, date, nextDue: repeatInterval(record, date) }
}
