import type { PushService } from '@/services/push'

const TOKEN_KEY = 'preview-push-token'
// Setting this key to any value simulates a refused permission.
const DENIED_KEY = 'preview-push-denied'

/** Registers a made-up token. The development server shows its pushes on the mailbox page. */
export const push: PushService = {
  getPermission: () => {
    if (localStorage.getItem(DENIED_KEY)) return Promise.resolve('denied')
    return Promise.resolve(localStorage.getItem(TOKEN_KEY) ? 'granted' : 'undetermined')
  },
  requestPermission: () => {
    localStorage.setItem(TOKEN_KEY, `ExponentPushToken[${crypto.randomUUID()}]`)
    return Promise.resolve('granted')
  },
  getPushToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY) ?? ''),
  subscribeToTaps: () => () => undefined,
}
