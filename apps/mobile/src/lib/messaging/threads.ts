import type { Schemas } from '@/lib/api/types'

export type Message = Schemas['MessageResponse']
export type InboxThread = Schemas['InboxResponse']['items'][number]
export type OwnerThread = Schemas['ThreadResponse']
export type FinderThread = Schemas['FinderThreadResponse']
export type Thread = OwnerThread | FinderThread

export function getViewerRole(thread: InboxThread | Thread): Schemas['ParticipantRole'] {
  return 'threadToken' in thread ? 'finder' : 'owner'
}

export function listUnreadMessages(thread: Thread): Message[] {
  return thread.messages.filter(({ from, readAt }) => from !== getViewerRole(thread) && !readAt)
}
