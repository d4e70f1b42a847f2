import { QueryClientProvider } from '@tanstack/react-query'
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { useStore, type StoreApi } from 'zustand'

import { useConnectivitySync, useOnResume } from '@/hooks/use-connectivity'
import { createApiClient, type ApiClient } from '@/lib/api/client'
import { createQueryClient } from '@/lib/cache/query-client'
import { sendPendingLogouts } from '@/lib/session/pending-logouts'
import { closeSession, type Session } from '@/lib/session/session'
import { createSessionStore, type SessionState } from '@/store/session-store'

import { useServices } from './ServicesProvider'

const SessionStoreContext = createContext<StoreApi<SessionState> | null>(null)

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices()
  const [store] = useState(() => createSessionStore(services))
  const [anonymousQueryClient] = useState(createQueryClient)
  const [restoreError, setRestoreError] = useState<Error>()
  const { status, session } = useStore(store)

  useEffect(() => {
    store.getState().restoreSession().catch(setRestoreError)
    return () => {
      const lastSession = store.getState().session
      if (lastSession) closeSession(lastSession)
    }
  }, [services, store])
  useConnectivitySync()
  useOnResume(() => {
    void sendPendingLogouts(services)
    void session?.outbox.retryNow()
  })

  if (restoreError) throw restoreError
  if (status === 'restoring') return null
  return (
    <SessionStoreContext.Provider value={store}>
      {/* The key unmounts every screen of the previous session. */}
      <QueryClientProvider
        key={session?.token}
        client={session?.queryClient ?? anonymousQueryClient}
      >
        {children}
      </QueryClientProvider>
    </SessionStoreContext.Provider>
  )
}

export function useSessionState(): SessionState {
  const store = useContext(SessionStoreContext)
  if (!store) throw new Error('useSessionState requires a SessionProvider ancestor')
  return useStore(store)
}

export function useSession(): Session {
  const { session } = useSessionState()
  if (!session) throw new Error('useSession requires a signed-in user')
  return session
}

/** Returns the signed-in user's client, or an anonymous one. */
export function useApi(): ApiClient {
  const { http } = useServices()
  const { session } = useSessionState()
  return useMemo(() => session?.api ?? createApiClient(http), [http, session])
}
