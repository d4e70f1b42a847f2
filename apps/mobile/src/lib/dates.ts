import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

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
