import { generateId } from '@/lib/ids'
import type { SecureStorage } from '@/services/storage'

export const FINDER_TOKEN_KEY = 'finder-token-v1'

/** Returns the secret that identifies this device as a finder, storing a new one on first use. */
export async function loadFinderToken(secureStorage: SecureStorage): Promise<string> {
  // The keystore can become unreadable, such as after a restore from a backup.
  const storedToken = await secureStorage.getItem(FINDER_TOKEN_KEY).catch(() => null)
  if (storedToken) return storedToken
  const token = generateId()
  await secureStorage.setItem(FINDER_TOKEN_KEY, token)
  return token
}
