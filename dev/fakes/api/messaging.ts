import type { Schemas } from '@/lib/api/types'
import {
  getViewerRole,
  listUnreadMessages,
  type FinderThread,
  type InboxThread,
  type Message,
  type OwnerThread,
  type Thread,
} from '@/lib/messaging/threads'

import type { Tables } from './tables'
import { getRow, type Routes } from './types'

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: crypto.randomUUID(),
    from: 'finder',
    body: 'Found near the park',
    senderName: null,
    contactShared: null,
    lat: null,
    lng: null,
    seenAt: null,
    seenLocation: null,
    isQuarantined: false,
    sentAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  }
}

export function insertThread(
  tables: Tables,
  petId: string,
  message: Partial<Message> = {}
): OwnerThread {
  const thread: OwnerThread = {
    id: crypto.randomUUID(),
    petId,
    source: 'tag',
    finderName: 'Sam',
    isClosed: false,
    reportedBy: [],
    messages: [buildMessage(message)],
  }
  tables.threads.set(thread.id, thread)
  return thread
}

export function insertFinderThread(
  tables: Tables,
  fields: Partial<FinderThread> = {}
): FinderThread {
  const threadToken = crypto.randomUUID()
  const thread: FinderThread = {
    id: crypto.randomUUID(),
    threadToken,
    url: `https://trotback.example/conversations/${threadToken}`,
    source: 'listing',
    petName: 'Rufus',
    species: 'dog',
    photoPath: null,
    isPetLost: true,
    isClosed: false,
    reportedBy: [],
    remainingMessageCount: 4,
    messages: [buildMessage()],
    ...fields,
  }
  tables.finderThreads.set(thread.threadToken, thread)
  return thread
}

function summarizeThread(
  thread: Thread
): Pick<InboxThread, 'id' | 'isClosed' | 'lastMessage' | 'unreadCount'> {
  return {
    id: thread.id,
    isClosed: thread.isClosed,
    lastMessage: thread.messages.at(-1) ?? buildMessage(),
    unreadCount: listUnreadMessages(thread).length,
  }
}

function listInboxThreads({ finderThreads, pets, threads }: Tables): InboxThread[] {
  return [
    ...[...threads.values()].map<InboxThread>(thread => ({
      ...summarizeThread(thread),
      viewerRole: 'owner',
      petId: thread.petId,
      petName: getRow(pets, thread.petId).name,
      source: thread.source,
      finderName: thread.finderName,
    })),
    ...[...finderThreads.values()].map<InboxThread>(thread => ({
      ...summarizeThread(thread),
      viewerRole: 'finder',
      threadToken: thread.threadToken,
      petName: thread.petName,
      species: thread.species,
      photoPath: thread.photoPath,
    })),
  ]
}

function appendMessage(thread: Thread, fields: Partial<Message>): Message {
  const message = buildMessage({ ...fields, from: getViewerRole(thread) })
  thread.messages.push(message)
  return message
}

function markThreadRead(thread: Thread): void {
  for (const message of listUnreadMessages(thread)) message.readAt = new Date().toISOString()
}

function createAbuseReport(thread: Thread): Schemas['ThreadAbuseReportResponse'] {
  thread.isClosed = true
  thread.reportedBy = [getViewerRole(thread)]
  return { reporterRole: getViewerRole(thread), createdAt: new Date().toISOString() }
}

function deleteAbuseReport(thread: Thread): void {
  thread.isClosed = false
  thread.reportedBy = []
}

export function createMessagingRoutes(tables: Tables): Routes {
  const { finderThreads, pets, threads } = tables
  return {
    '/inbox': { get: () => ({ items: listInboxThreads(tables) }) },
    '/threads/{thread_id}': { get: ({ path }) => getRow(threads, path.thread_id) },
    '/threads/{thread_id}/messages': {
      post: ({ path, body }) => {
        const thread = getRow(threads, path.thread_id)
        return appendMessage(thread, { ...body, senderName: getRow(pets, thread.petId).name })
      },
    },
    '/threads/{thread_id}/read': {
      post: ({ path }) => markThreadRead(getRow(threads, path.thread_id)),
    },
    '/threads/{thread_id}/abuse-reports': {
      post: ({ path }) => createAbuseReport(getRow(threads, path.thread_id)),
      delete: ({ path }) => deleteAbuseReport(getRow(threads, path.thread_id)),
    },
    '/finder-threads/{thread_token}': {
      get: ({ path }) => getRow(finderThreads, path.thread_token),
    },
    '/finder-threads/{thread_token}/messages': {
      post: ({ path, body }) => appendMessage(getRow(finderThreads, path.thread_token), body),
    },
    '/finder-threads/{thread_token}/read': {
      post: ({ path }) => markThreadRead(getRow(finderThreads, path.thread_token)),
    },
    '/finder-threads/{thread_token}/abuse-reports': {
      post: ({ path }) => createAbuseReport(getRow(finderThreads, path.thread_token)),
      delete: ({ path }) => deleteAbuseReport(getRow(finderThreads, path.thread_token)),
    },
  }
}
