import type { QueryClient, QueryKey } from '@tanstack/react-query'
import { useEffect } from 'react'

import { queryKeys } from '@/lib/cache/query-keys'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'

import { useIsForeground } from './use-connectivity'

const POLL_INTERVAL_MS = 5000
const LIVE_QUERY_KEYS = [queryKeys.messaging, queryKeys.pets]
const QUERY_KEYS_BY_EVENT: Record<string, QueryKey[]> = {
  // A pet's lost report counts its sightings.
  thread_changed: [queryKeys.messaging, queryKeys.pets],
  pet_changed: [queryKeys.pets],
  resync: LIVE_QUERY_KEYS,
}

/** Events that arrive during a refetch share one further refetch, after it. */
function createEventHandler(queryClient: QueryClient): (eventName: string) => void {
  const staleKeys = new Set<QueryKey>()
  const fetchingKeys = new Set<QueryKey>()

  async function refetchUntilFresh(queryKey: QueryKey): Promise<void> {
    fetchingKeys.add(queryKey)
    while (staleKeys.delete(queryKey)) await queryClient.invalidateQueries({ queryKey })
    fetchingKeys.delete(queryKey)
  }

  return eventName => {
    for (const queryKey of QUERY_KEYS_BY_EVENT[eventName] ?? []) {
      staleKeys.add(queryKey)
      if (!fetchingKeys.has(queryKey)) void refetchUntilFresh(queryKey)
    }
  }
}

/** Refetches on socket events while in the foreground, and polls while the socket is down. */
export function useLiveUpdates(): void {
  const { realtime } = useServices()
  const { token, queryClient } = useSession()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!isForeground) return
    let isSocketConnected = false

    function refetchQueries(keys: QueryKey[], { cancelRefetch = true } = {}): void {
      for (const queryKey of keys)
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch })
    }

    const disconnect = realtime.connect(token, {
      onEvent: createEventHandler(queryClient),
      onConnectionChange: isConnected => {
        isSocketConnected = isConnected
        if (isConnected) refetchQueries(LIVE_QUERY_KEYS)
      },
    })
    const intervalId = setInterval(() => {
      // On a slow connection, restarting the request at each poll would never let it finish.
      if (!isSocketConnected) refetchQueries(LIVE_QUERY_KEYS, { cancelRefetch: false })
    }, POLL_INTERVAL_MS)

    return () => {
      clearInterval(intervalId)
      disconnect()
    }
  }, [isForeground, queryClient, realtime, token])
}
