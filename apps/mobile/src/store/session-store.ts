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

import { cancelConfirmation } from './confirmation-store'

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

async function readCredentials({ secureStorage }: Services): Promise<SessionCredentials | null> {
  // The keystore can become unreadable, such as after a restore from a backup.
  const storedJson = await secureStorage.getItem(CREDENTIALS_KEY).catch(() => null)
  return storedJson ? (JSON.parse(storedJson) as SessionCredentials) : null
}

/** The iOS keychain outlives an uninstall, which the user expects to sign them out. */
async function endPreviousInstallationSession(services: Services): Promise<void> {
  const credentials = await readCredentials(services)
  if (!credentials) return
  await enqueueLogout(services.secureStorage, credentials.token)
  await services.secureStorage.removeItem(CREDENTIALS_KEY)
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { installation, secureStorage, photoFiles, sharing } = services

  return createStore<SessionState>((setState, getState) => {
    function closeCurrentSession(status: SessionState['status']): void {
      const { session } = getState()
      cancelConfirmation()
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
        if (installation.isNew()) {
          await endPreviousInstallationSession(services)
          installation.markInitialized()
        }
        void sendPendingLogouts(services)
        const credentials = await readCredentials(services)
        if (!credentials) return setState({ status: 'signedOut' })
        setState({ status: 'signedIn', session: await loadSession(credentials) })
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
