import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

import { inboxText } from '@/i18n/inbox'

import { getViewerRole, type InboxThread, type Thread } from './threads'

/** Returns "Now", "2 min", "1 h", "3 Nov" or, in another year, "Nov 2025". */
export function formatMessageAge(sentAt: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, sentAt)
  if (minuteCount < 1) return inboxText.now
  if (minuteCount < 60) return inboxText.minutes(minuteCount)
  if (minuteCount < 24 * 60) return inboxText.hours(Math.floor(minuteCount / 60))
  return format(sentAt, isSameYear(now, sentAt) ? 'd MMM' : 'MMM yyyy')
}

export function formatTime(timestamp: string): string {
  return format(timestamp, 'HH:mm')
}

/** Returns one of `labels`, or a date such as "Tue 3 Nov". */
export function formatDay(
  timestamp: string,
  labels: Record<'today' | 'yesterday', string> = inboxText
): string {
  const now = new Date()
  const dayCount = differenceInCalendarDays(now, timestamp)
  if (dayCount === 0) return labels.today
  if (dayCount === 1) return labels.yesterday
  return format(timestamp, isSameYear(now, timestamp) ? 'EEE d MMM' : 'd MMM yyyy')
}

/** Describes the newest event of `thread`, without the text of a quarantined message. */
export function formatThreadPreview(thread: InboxThread | Thread): string {
  const lastMessage = 'messages' in thread ? thread.messages.at(-1) : thread.lastMessage
  if (thread.isClosed) return inboxText.closed
  if (!lastMessage) return ''
  if (lastMessage.isQuarantined) return inboxText.quarantine.preview
  return lastMessage.from === getViewerRole(thread)
    ? inboxText.ownMessage(lastMessage.body)
    : lastMessage.body
}
