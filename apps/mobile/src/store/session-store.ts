import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { enqueueLogout, sendPendingLogouts } from '@/lib/session/pending-logouts'
import {
  closeSession,
  openSession,
  type Session,
  type SessionCredentials,
} from '@/lib/session/session'
import type { Services } from '@/services'

export const CREDENTIALS_KEY = 'session-v1'

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn'
  session: Session | null
  restoreSession: () => Promise<void>
  signIn: (response: Schemas['SessionResponse']) => Promise<void>
  /** Ends the session on the device at once, and erases the user's local data. */
  signOut: () => Promise<void>
  /** Deletes the account on the server, then erases the user's local data. */
  deleteAccount: () => Promise<void>
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { secureStorage, photoFiles, sharing } = services

  return createStore<SessionState>((setState, getState) => {
    function closeCurrentSession(status: SessionState['status']): void {
      const { session } = getState()
      setState({ status, session: null })
      if (session) closeSession(session)
    }

    /** Keeps the cache and outbox, which resume when the same user signs in again. */
    function expireSession(token: string): void {
      if (getState().session?.token !== token) return
      closeCurrentSession('expired')
      void secureStorage.removeItem(CREDENTIALS_KEY)
    }

    async function eraseSession({ storage, userId }: Session): Promise<void> {
      await secureStorage.removeItem(CREDENTIALS_KEY)
      closeCurrentSession('signedOut')
      await storage.removeAllValues()
      await photoFiles.deleteUserPhotos(userId)
      sharing.deleteSharedFiles()
    }

    function loadSession(credentials: SessionCredentials): Promise<Session> {
      return openSession(services, credentials, () => expireSession(credentials.token))
    }

    return {
      status: 'restoring',
      session: null,
      restoreSession: async () => {
        // The keystore can become unreadable, such as after a restore from a backup.
        const storedJson = await secureStorage.getItem(CREDENTIALS_KEY).catch(() => null)
        if (!storedJson) return setState({ status: 'signedOut' })
        const session = await loadSession(JSON.parse(storedJson) as SessionCredentials)
        setState({ status: 'signedIn', session })
      },
      signIn: async ({ token, user }) => {
        // Two sign-in requests can overlap, and two outboxes must never share one storage.
        if (getState().session) closeCurrentSession('signedOut')
        const credentials = { token, userId: user.id }
        await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
        const session = await loadSession(credentials)
        session.queryClient.setQueryData(queryKeys.account, user)
        setState({ status: 'signedIn', session })
      },
      signOut: async () => {
        const { session } = getState()
        if (!session) return
        await enqueueLogout(secureStorage, session.token)
        await eraseSession(session)
        void sendPendingLogouts(services)
      },
      deleteAccount: async () => {
        const { session } = getState()
        if (!session) return
        await session.api.DELETE('/account')
        await eraseSession(session)
      },
    }
  })
}
