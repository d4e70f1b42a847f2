import type { Schemas } from '@/lib/api/types'

import type { Tables } from './tables'
import { getRow, type Routes } from './types'

type Message = Schemas['MessageResponse']
type Thread = Schemas['ThreadResponse']

function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: crypto.randomUUID(),
    from: 'finder',
    body: 'Found near the park',
    senderName: null,
    contactShared: null,
    lat: null,
    lng: null,
    sentAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  }
}

export function insertThread(
  tables: Tables,
  petId: string,
  message: Partial<Message> = {}
): Thread {
  const thread: Thread = {
    id: crypto.randomUUID(),
    petId,
    source: 'tag',
    finderName: 'Sam',
    messages: [buildMessage(message)],
  }
  tables.threads.set(thread.id, thread)
  return thread
}

export function createMessagingRoutes({ pets, threads }: Tables): Routes {
  return {
    '/inbox': {
      get: () => ({
        items: [...threads.values()].map(({ messages, ...thread }) => ({
          ...thread,
          petName: getRow(pets, thread.petId).name,
          lastMessage: messages.at(-1) ?? buildMessage(),
          unreadCount: messages.filter(({ from, readAt }) => from === 'finder' && !readAt).length,
        })),
      }),
    },
    '/threads/{thread_id}': { get: ({ path }) => getRow(threads, path.thread_id) },
    '/threads/{thread_id}/messages': {
      post: ({ path, body }) => {
        const thread = getRow(threads, path.thread_id)
        const message = buildMessage({
          ...body,
          from: 'owner',
          senderName: getRow(pets, thread.petId).name,
        })
        thread.messages.push(message)
        return message
      },
    },
    '/threads/{thread_id}/read': {
      post: ({ path }) => {
        for (const message of getRow(threads, path.thread_id).messages)
          message.readAt = new Date().toISOString()
      },
    },
  }
}
