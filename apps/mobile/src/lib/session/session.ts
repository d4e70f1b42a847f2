import type { QueryClient } from '@tanstack/react-query'

import { createApiClient, type ApiClient } from '@/lib/api/client'
import { PersistedCache } from '@/lib/cache/persisted-cache'
import { createQueryClient } from '@/lib/cache/query-client'
import { Outbox } from '@/lib/outbox/outbox'
import { OutboxQueue } from '@/lib/outbox/outbox-queue'
import { UserStorage } from '@/lib/user-storage'
import type { Services } from '@/services'

export interface SessionCredentials {
  token: string
  userId: string
}

/** Everything that belongs to the signed-in user. No part of it is shared with the next user. */
export interface Session extends SessionCredentials {
  api: ApiClient
  cache: PersistedCache
  outbox: Outbox
  queryClient: QueryClient
  storage: UserStorage
}

/** Restores the user's cache and outbox from storage, without waiting for the network. */
export async function openSession(
  services: Services,
  { token, userId }: SessionCredentials,
  onExpired: () => void
): Promise<Session> {
  const api = createApiClient(services.http, { token, onExpired })
  const storage = new UserStorage(services.storage, userId)
  const queryClient = createQueryClient()
  const cache = new PersistedCache(queryClient, storage)
  const { photoFiles } = services
  const outbox = new Outbox(new OutboxQueue(storage), { api, cache, photoFiles, userId })
  await cache.start()
  await outbox.start()
  return { token, userId, api, cache, outbox, queryClient, storage }
}

export function closeSession({ cache, outbox, queryClient }: Session): void {
  outbox.stop()
  cache.stop()
  queryClient.clear()
}
