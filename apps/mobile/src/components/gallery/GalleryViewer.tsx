import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { PhotoOverlay } from '@/components/photos/PhotoOverlay'
import type { Gallery } from '@/hooks/api/use-photos'
import { galleryText } from '@/i18n/gallery'
import type { Pet } from '@/lib/api/types'
import { listAlbums } from '@/lib/photos/albums'
import { indexPhotos, type Photo } from '@/lib/photos/apply-operations'
import { removeRow } from '@/lib/rows'
import { useConfirmationStore } from '@/store/confirmation-store'
import { layout } from '@/theme'

import { PhotoActions } from './PhotoActions'
import { PhotoDetailsSheet } from './PhotoDetailsSheet'
import { PhotoPager } from './PhotoPager'
import { PhotoSummary } from './PhotoSummary'

export interface ViewerSelection {
  /** Fixed on opening, so that an album change or a finished upload does not turn the page. */
  photoIds: string[]
  initialIndex: number
}

interface GalleryViewerProps extends ViewerSelection {
  pet: Pet
  gallery: Gallery
  onClose: () => void
}

export function GalleryViewer({
  pet,
  gallery,
  photoIds,
  initialIndex,
  onClose,
}: GalleryViewerProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(initialIndex)
  const [editedPhoto, setEditedPhoto] = useState<Photo | null>(null)
  const { confirmation } = useConfirmationStore()

  const photosById = indexPhotos(gallery.photos)
  const photos = photoIds.flatMap(id => photosById.get(id) ?? [])
  const index = Math.min(pageIndex, photos.length - 1)
  const photo = photos[index]
  if (!photo) return null

  return (
    <>
      <PhotoOverlay
        title={galleryText.position(index, photos.length)}
        isCovered={editedPhoto !== null || confirmation !== null}
        onClose={onClose}
      >
        <View style={layout.fill}>
          <PhotoPager photos={photos} index={index} onIndexChange={setPageIndex} />
          <PhotoSummary photo={photo} />
        </View>
        <PhotoActions
          pet={pet}
          gallery={gallery}
          photo={photo}
          onEdit={() => setEditedPhoto(photo)}
        />
      </PhotoOverlay>
      {editedPhoto && (
        <PhotoDetailsSheet
          pet={pet}
          photo={editedPhoto}
          albums={listAlbums(removeRow(gallery.photos, editedPhoto.id))}
          onClose={() => setEditedPhoto(null)}
        />
      )}
    </>
  )
}
