import { createApiClient } from '@/lib/api/client'
import { hasErrorStatus } from '@/lib/api/errors'
import type { Services } from '@/services'
import type { SecureStorage } from '@/services/storage'

const STORAGE_KEY = 'pending-logouts-v1'

async function readTokens(secureStorage: SecureStorage): Promise<string[]> {
  // An unreadable keystore entry must not prevent a sign-out.
  const storedJson = await secureStorage.getItem(STORAGE_KEY).catch(() => null)
  return JSON.parse(storedJson ?? '[]') as string[]
}

export async function enqueueLogout(secureStorage: SecureStorage, token: string): Promise<void> {
  const tokens = await readTokens(secureStorage)
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify([...tokens, token]))
}

/** Ends the queued sessions on the server. A token that fails stays queued for the next call. */
export async function sendPendingLogouts({ http, secureStorage }: Services): Promise<void> {
  for (const token of await readTokens(secureStorage)) {
    try {
      await createApiClient(http, { token }).POST('/auth/logout')
    } catch (error) {
      if (!hasErrorStatus(error, 401)) return
    }
    const remainingTokens = (await readTokens(secureStorage)).filter(other => other !== token)
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(remainingTokens))
  }
}
