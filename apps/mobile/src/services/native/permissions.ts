import type { PermissionStatus } from '@/services/permissions'

/** A permission counts as denied once the system no longer shows its prompt. */
export function getPermissionStatus(response: {
  granted: boolean
  canAskAgain: boolean
}): PermissionStatus {
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}
