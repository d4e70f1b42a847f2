import { add } from 'date-fns/add'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

// The server's range. A queued date outside it would be rejected after its form has closed.
export const MIN_CALENDAR_DATE = '1900-01-01'
export const MAX_CALENDAR_DATE = '2199-12-31'

/** Returns `date` as YYYY-MM-DD in the device's time zone. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd')
}

export function getToday(): string {
  return formatCalendarDate(new Date())
}

export function formatLongDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMMM yyyy')
}

export function formatMediumDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy')
}

export function formatDayAndMonth(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM')
}

export function addToCalendarDate(
  calendarDate: string,
  duration: { months?: number; days?: number }
): string {
  return formatCalendarDate(add(parseISO(calendarDate), duration))
}

/** The result is negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate))
}
