import type { ReactNode } from 'react'

import { photoText } from '@/i18n/photos'

import { PhotoOverlay } from './PhotoOverlay'
import { ZoomablePhoto } from './ZoomablePhoto'

interface FullScreenPhotoProps {
  /** A queued or an uploaded photo. */
  photoId: string
  onClose: () => void
}

/** Open for as long as it is mounted. */
export function FullScreenPhoto({ photoId, onClose }: FullScreenPhotoProps): ReactNode {
  return (
    <PhotoOverlay onClose={onClose}>
      <ZoomablePhoto photoId={photoId} label={photoText.photo} />
    </PhotoOverlay>
  )
}
