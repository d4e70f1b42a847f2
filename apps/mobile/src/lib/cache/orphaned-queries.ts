import { hashKey, type QueryCacheNotifyEvent, type QueryClient } from '@tanstack/react-query'

import type { Row } from '@/lib/rows'

import { queryKeys } from './query-keys'

function collectIds(rows: Row[]): Set<unknown> {
  return new Set(rows.map(({ id }) => id))
}

function removeOrphanedPetData(queryClient: QueryClient, pets: Row[]): void {
  const petIds = collectIds(pets)
  queryClient.removeQueries({
    queryKey: queryKeys.allPetData,
    // The queries of a pet whose create is still queued have no data.
    predicate: ({ queryKey: [, petId], state }) => state.data !== undefined && !petIds.has(petId),
  })
}

function removeOrphanedThreads(queryClient: QueryClient, inboxThreads: Row[]): void {
  const threadIds = collectIds(inboxThreads)
  queryClient.removeQueries({
    queryKey: queryKeys.messaging,
    // An open thread can be newer than the inbox, or have begun without an account.
    type: 'inactive',
    predicate: ({ state }) => {
      const threadId = (state.data as Partial<Row> | undefined)?.id
      return threadId !== undefined && !threadIds.has(threadId)
    },
  })
}

/** Removes the data of a pet or thread that its list, updated by `event`, no longer has. */
export function removeOrphanedQueries(
  queryClient: QueryClient,
  event: QueryCacheNotifyEvent
): void {
  if (event.type !== 'updated' || event.action.type !== 'success') return
  const { queryHash } = event.query
  const rows = event.action.data as Row[]
  // Only a fetched list is known to have every pet.
  if (queryHash === hashKey(queryKeys.pets) && !event.action.manual)
    removeOrphanedPetData(queryClient, rows)
  if (queryHash === hashKey(queryKeys.inbox)) removeOrphanedThreads(queryClient, rows)
}
