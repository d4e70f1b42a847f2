import { minutesInDay } from 'date-fns/constants'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'

import { lostReportText } from '@/i18n/lost-reports'
import type { Schemas } from '@/lib/api/types'

const EXPIRY_WARNING_MINUTES = 3 * minutesInDay

/** Returns a duration such as "3 hours" or "45 days", or null within the first minute. */
export function formatElapsedTime(timestamp: string, now: Date): string | null {
  const minuteCount = differenceInMinutes(now, timestamp)
  if (minuteCount < 1) return null
  const unit = minuteCount >= minutesInDay ? 'day' : undefined
  return formatDistanceStrict(timestamp, now, { unit, roundingMethod: 'floor' })
}

/** Returns null while `report` needs no renewal. */
export function formatRenewalReason(
  { status, expiresAt }: Schemas['LostReportResponse'],
  now: Date
): string | null {
  if (status === 'cancelled') return lostReportText.expired
  if (differenceInMinutes(expiresAt, now) > EXPIRY_WARNING_MINUTES) return null
  return lostReportText.expiryWarning(format(expiresAt, 'd MMMM'))
}
