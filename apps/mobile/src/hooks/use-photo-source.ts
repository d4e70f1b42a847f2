import type { ImageSource } from 'expo-image'
import { useMemo } from 'react'

import { buildRemotePhotoSource } from '@/lib/remote-photo-source'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'

import { useUploadEntry } from './use-outbox'

export type PhotoWidth = 160 | 320 | 640 | 1280 | 2048

/** The width of list thumbnails. The full-screen viewer reuses their cached files. */
export const THUMBNAIL_WIDTH = 640
/** Cards, headers and artwork share this width, so that one cached file serves them offline. */
export const COVER_WIDTH = 1280

/** Returns the local file of a queued photo, or the server's thumbnail of an uploaded one. */
export function usePhotoSource(photoId: string | null, width: PhotoWidth): ImageSource | null {
  const { http, photoFiles } = useServices()
  const { api, userId } = useSession()
  const isQueued = useUploadEntry(photoId) !== undefined

  return useMemo(() => {
    if (!photoId) return null
    if (isQueued) return { uri: photoFiles.getPhotoUri(userId, photoId) }
    return buildRemotePhotoSource(http.baseUrl, api, photoId, width)
  }, [api, http, isQueued, photoFiles, photoId, userId, width])
}
