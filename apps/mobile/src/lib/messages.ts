import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

import { inboxText } from '@/i18n/inbox'

import type { Schemas } from './api/types'

export type Message = Schemas['MessageResponse']
export type ParticipantRole = Schemas['ParticipantRole']
export type InboxThread = Schemas['InboxResponse']['items'][number]
export type OwnerThread = Schemas['ThreadResponse']
export type FinderThread = Schemas['FinderThreadResponse']
export type Thread = OwnerThread | FinderThread

export function getViewerRole(thread: Thread): ParticipantRole {
  return 'threadToken' in thread ? 'finder' : 'owner'
}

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

export function formatThreadPreview({ isClosed, lastMessage, viewerRole }: InboxThread): string {
  if (isClosed) return inboxText.closed
  if (lastMessage.isQuarantined) return inboxText.quarantine.preview
  return lastMessage.from === viewerRole ? inboxText.ownMessage(lastMessage.body) : lastMessage.body
}
