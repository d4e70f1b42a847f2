import type { PermissionStatus } from '@/services/permissions'

interface PermissionResponse {
  granted: boolean
  canAskAgain: boolean
}

/** A permission counts as denied once the system no longer shows its prompt. */
export function getPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}

/** On Android even a request for a granted permission can pause the app, closing its socket. */
export async function requestMissingPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>
): Promise<PermissionStatus> {
  const response = await getPermission()
  return getPermissionStatus(response.granted ? response : await requestPermission())
}
