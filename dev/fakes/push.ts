import type { Unsubscribe } from '@/services/http'
import type { PushService } from '@/services/push'

import { FakePermission } from './permissions'

export class FakePush extends FakePermission implements PushService {
  private listener?: (data: unknown) => void
  private launchData: unknown

  getPushToken(): Promise<string> {
    return Promise.resolve('ExponentPushToken[fake]')
  }

  subscribeToTaps(listener: (data: unknown) => void): Unsubscribe {
    this.listener = listener
    if (this.launchData) listener(this.launchData)
    this.launchData = undefined
    return () => (this.listener = undefined)
  }

  /** Before the app renders, this is a tap that launches it. */
  tapNotification(data: unknown): void {
    if (this.listener) this.listener(data)
    else this.launchData = data
  }
}
