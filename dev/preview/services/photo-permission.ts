import { PermissionDeniedError } from '@/services/permissions'

// Setting this key to any value simulates refused access to the camera and the photo library.
const DENIED_KEY = 'preview-photos-denied'

export function requirePhotoPermission<Args extends unknown[], Result>(
  action: (...args: Args) => Promise<Result>
): (...args: Args) => Promise<Result> {
  return (...args) =>
    localStorage.getItem(DENIED_KEY)
      ? Promise.reject(new PermissionDeniedError('photos'))
      : action(...args)
}
