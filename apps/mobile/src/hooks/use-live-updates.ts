import type { QueryKey } from '@tanstack/react-query'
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
      onEvent: eventName => refetchQueries(QUERY_KEYS_BY_EVENT[eventName] ?? []),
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
