import type { PermissionStatus } from '@/services/permissions'

export class FakePermission {
  permission: PermissionStatus = 'undetermined'
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted'

  getPermission = (): Promise<PermissionStatus> => Promise.resolve(this.permission)

  requestPermission = (): Promise<PermissionStatus> => {
    if (this.permission === 'undetermined') this.permission = this.promptResult
    return this.getPermission()
  }
}
