import type { PushService } from '@/services/push'

const TOKEN_KEY = 'preview-push-token'

/** Registers a made-up token. The development server shows its pushes on the mailbox page. */
export const push: PushService = {
  getPermission: () =>
    Promise.resolve(localStorage.getItem(TOKEN_KEY) ? 'granted' : 'undetermined'),
  requestPermission: () => {
    localStorage.setItem(TOKEN_KEY, `ExponentPushToken[${crypto.randomUUID()}]`)
    return Promise.resolve('granted')
  },
  getPushToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY) ?? ''),
  subscribeToTaps: () => () => undefined,
}
