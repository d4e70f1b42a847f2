export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export class PermissionDeniedError extends Error {
  constructor(permissionName: string) {
    super(`Permission ${permissionName} is denied`)
  }
}
