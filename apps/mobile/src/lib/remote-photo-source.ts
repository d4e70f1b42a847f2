import type { ApiClient } from '@/lib/api/client'
import type { RemoteImage } from '@/services/image-cache'

export function buildRemotePhotoSource(
  baseUrl: string,
  api: ApiClient,
  photoId: string,
  width: number
): RemoteImage {
  return {
    uri: `${baseUrl}/photos/${photoId}?w=${width}`,
    headers: api.authHeaders,
    cacheKey: `${photoId}-${width}`,
  }
}
