import { getResponseData, type ApiClient } from '@/lib/api/client'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'

import type { Message, Thread } from './threads'

export interface ThreadClient {
  queryKey: string[]
  sendMessage: (body: Schemas['MessageCreateRequest']) => Promise<Message>
  markRead: () => Promise<unknown>
  createAbuseReport: () => Promise<unknown>
  deleteAbuseReport: () => Promise<unknown>
}

/** Selects the endpoints of the viewer's role: the token's for a finder, the id's for an owner. */
export function createThreadClient(api: ApiClient, thread: Thread): ThreadClient {
  if ('threadToken' in thread) {
    const path = '/finder-threads/{thread_token}'
    const params = { path: { thread_token: thread.threadToken } }
    return {
      queryKey: queryKeys.finderThread(thread.threadToken),
      sendMessage: body => getResponseData(api.POST(`${path}/messages`, { params, body })),
      markRead: () => api.POST(`${path}/read`, { params }),
      createAbuseReport: () => api.POST(`${path}/abuse-reports`, { params }),
      deleteAbuseReport: () => api.DELETE(`${path}/abuse-reports`, { params }),
    }
  }
  const path = '/threads/{thread_id}'
  const params = { path: { thread_id: thread.id } }
  return {
    queryKey: queryKeys.thread(thread.id),
    sendMessage: body => getResponseData(api.POST(`${path}/messages`, { params, body })),
    markRead: () => api.POST(`${path}/read`, { params }),
    createAbuseReport: () => api.POST(`${path}/abuse-reports`, { params }),
    deleteAbuseReport: () => api.DELETE(`${path}/abuse-reports`, { params }),
  }
}
