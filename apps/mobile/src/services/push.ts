import type { Unsubscribe } from './http'
import type { PermissionStatus } from './permissions'

export interface PushService {
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<PermissionStatus>
  /** Rejects when offline, and in a build without push credentials. */
  getPushToken: () => Promise<string>
  /** Passes the data of each tapped notification, including one that launched the app. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe
}
