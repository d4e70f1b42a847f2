import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'

import { inboxText } from '@/i18n/inbox'
import type { Coordinates } from '@/services/location'

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`
}

/** Returns "Now", "2 min", "1 h" or "3 Nov". */
export function formatMessageAge(sentAt: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, sentAt)
  if (minuteCount < 1) return inboxText.now
  if (minuteCount < 60) return inboxText.minutes(minuteCount)
  if (minuteCount < 24 * 60) return inboxText.hours(Math.floor(minuteCount / 60))
  return format(sentAt, 'd MMM')
}
