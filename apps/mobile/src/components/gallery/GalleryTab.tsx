import type { FlashListRef } from '@shopify/flash-list'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useRef, useState, type ReactNode } from 'react'

import { TabEmptyState } from '@/components/pets/detail/TabEmptyState'
import { PhotoPickerSheet } from '@/components/photos/PhotoPickerSheet'
import { FloatingButton } from '@/components/ui'
import { MAX_PHOTO_COUNT, useAddPhotos, useGallery } from '@/hooks/api/use-photos'
import { galleryText } from '@/i18n/gallery'
import type { Pet } from '@/lib/api/types'
import { listAlbums } from '@/lib/photos/albums'
import type { Photo } from '@/lib/photos/apply-operations'
import { showToast } from '@/store/toast-store'

import { GalleryToolbar } from './GalleryToolbar'
import { PhotoGrid } from './PhotoGrid'
import { ReorderView } from './ReorderView'

export function GalleryTab({ pet }: { pet: Pet }): ReactNode {
  const gallery = useGallery(pet)
  const listRef = useRef<FlashListRef<Photo>>(null)
  const [selectedAlbum, setSelectedAlbum] = useState<string>()
  const [reorderStartIndex, setReorderStartIndex] = useState<number | null>(null)
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  const albums = listAlbums(gallery.photos)
  // An album ceases to exist with its last photo.
  const album = albums.find(name => name === selectedAlbum)
  const photos = album ? gallery.photos.filter(photo => photo.album === album) : gallery.photos
  const addPhotos = useAddPhotos(pet.id, album)

  function openPicker(): void {
    if (gallery.remainingCount > 0) setIsPickerOpen(true)
    else showToast(galleryText.limitReached(MAX_PHOTO_COUNT), 'error')
  }

  if (reorderStartIndex !== null) {
    return (
      <ReorderView
        pet={pet}
        allPhotos={gallery.photos}
        photos={photos}
        initialIndex={reorderStartIndex}
        onDone={() => setReorderStartIndex(null)}
      />
    )
  }
  // Ordering a partial list would put its photos ahead of all the others.
  const startReorder = gallery.isLoaded && photos.length > 1 ? setReorderStartIndex : undefined
  const isEmpty = photos.length === 0 && (gallery.isLoaded || gallery.error !== null)
  const addButton = {
    icon: Camera,
    label: galleryText.addPhotos,
    isLoading: addPhotos.isPending,
    onPress: openPicker,
  }
  return (
    <>
      {gallery.photos.length > 0 && (
        <GalleryToolbar
          albums={albums}
          selectedAlbum={album}
          photoCount={gallery.photos.length}
          onSelectAlbum={setSelectedAlbum}
          onReorder={startReorder && (() => startReorder(0))}
        />
      )}
      <PhotoGrid
        listRef={listRef}
        pet={pet}
        gallery={gallery}
        album={album}
        photos={photos}
        emptyState={
          <TabEmptyState
            icon={Images}
            title={galleryText.emptyTitle}
            message={galleryText.emptyMessage(pet.name)}
            error={gallery.isLoaded ? null : gallery.error}
            onRetry={gallery.refetch}
            addButton={addButton}
          />
        }
        onReorder={startReorder}
      />
      {!isEmpty && <FloatingButton {...addButton} />}
      {isPickerOpen && (
        <PhotoPickerSheet
          title={album ? galleryText.addToAlbum(album) : galleryText.addPhotos}
          maxCount={gallery.remainingCount}
          onPick={pickedPhotos =>
            addPhotos.mutate(pickedPhotos, { onSuccess: () => listRef.current?.scrollToEnd() })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
