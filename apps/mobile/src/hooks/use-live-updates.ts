import type { QueryKey } from '@tanstack/react-query'
import { useEffect } from 'react'

import { queryKeys } from '@/lib/cache/query-keys'
import type { Session } from '@/lib/session/session'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'

import { useIsForeground } from './use-connectivity'

const POLL_INTERVAL_MS = 5000
const DRAIN_REFETCH_INTERVAL_MS = 1000
const LIVE_QUERY_KEYS = [queryKeys.messaging, queryKeys.pets]
const QUERY_KEYS_BY_EVENT: Record<string, QueryKey[]> = {
  // A pet's lost report counts its sightings.
  thread_changed: [queryKeys.messaging, queryKeys.pets],
  pet_changed: [queryKeys.pets],
  resync: LIVE_QUERY_KEYS,
}

/** Events that arrive during a refetch share one further refetch, after it. */
function createEventHandler({ outbox, queryClient }: Session): (eventName: string) => void {
  const staleKeys = new Set<QueryKey>()
  const fetchingKeys = new Set<QueryKey>()

  async function refetchUntilFresh(queryKey: QueryKey): Promise<void> {
    fetchingKeys.add(queryKey)
    while (staleKeys.delete(queryKey)) {
      await queryClient.invalidateQueries({ queryKey })
      // The server also sends an event for each pet edit from this device's outbox.
      if (outbox.store.getState().entries.length > 0)
        await new Promise<void>(resolve => setTimeout(resolve, DRAIN_REFETCH_INTERVAL_MS))
    }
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
  const session = useSession()
  const isForeground = useIsForeground()

  useEffect(() => {
    if (!isForeground) return
    const { token, queryClient } = session
    let isSocketConnected = false

    function refetchQueries(keys: QueryKey[], { cancelRefetch = true } = {}): void {
      for (const queryKey of keys)
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch })
    }

    const disconnect = realtime.connect(token, {
      onEvent: createEventHandler(session),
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
  }, [isForeground, realtime, session])
}
