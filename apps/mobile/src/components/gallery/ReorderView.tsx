import Check from 'lucide-react-native/icons/check'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { FloatingButton, IconButton, Text } from '@/components/ui'
import { commonText } from '@/i18n/common'
import { galleryText } from '@/i18n/gallery'
import type { Pet } from '@/lib/api/types'
import type { Photo } from '@/lib/photos/apply-operations'
import { buildReorderOperation } from '@/lib/photos/build-operations'
import { moveId } from '@/lib/photos/order'
import { useSession } from '@/providers/SessionProvider'
import { showErrorToast } from '@/store/toast-store'
import { layout, spacing } from '@/theme'

import { MoveSheet } from './MoveSheet'
import { SortablePage } from './SortablePage'

// The sortable grid is not virtualized.
const PAGE_SIZE = 60

interface ReorderViewProps {
  pet: Pet
  allPhotos: Photo[]
  /** The photos of the selected album. */
  photos: Photo[]
  /** The index of a photo on the first page to show. */
  initialIndex: number
  onDone: () => void
}

/** Each move is queued at once, so leaving the view loses nothing. */
export function ReorderView({
  pet,
  allPhotos,
  photos,
  initialIndex,
  onDone,
}: ReorderViewProps): ReactNode {
  const { outbox } = useSession()
  const [pageIndex, setPageIndex] = useState(Math.floor(initialIndex / PAGE_SIZE))
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null)

  const pageCount = Math.ceil(photos.length / PAGE_SIZE)
  const startIndex = Math.min(pageIndex, pageCount - 1) * PAGE_SIZE
  const endIndex = Math.min(startIndex + PAGE_SIZE, photos.length)
  const selectedIndex = photos.findIndex(({ id }) => id === selectedPhotoId)

  function movePhoto(fromIndex: number, toIndex: number): void {
    const [movedPhoto, targetPhoto] = [photos[fromIndex], photos[toIndex]]
    if (!movedPhoto || !targetPhoto || fromIndex === toIndex) return
    const currentIds = allPhotos.map(({ id }) => id)
    const operation = buildReorderOperation(pet, moveId(currentIds, movedPhoto.id, targetPhoto.id))
    outbox
      .enqueueOperations([operation])
      .then(() =>
        AccessibilityInfo.announceForAccessibility(galleryText.moved(toIndex, photos.length))
      )
      .catch(showErrorToast)
  }

  function changePage(offset: number): void {
    setPageIndex((pageIndex + offset + pageCount) % pageCount)
  }

  return (
    <>
      <View style={[layout.tightStack, styles.header]}>
        <Text variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
          {galleryText.reorderHint}
        </Text>
        {pageCount > 1 && (
          <View style={layout.row}>
            <IconButton
              icon={ChevronLeft}
              label={galleryText.previousPage}
              variant="outlined"
              onPress={() => changePage(-1)}
            />
            <Text aria-live="polite" variant="label" align="center" style={layout.fill}>
              {galleryText.pageRange(startIndex, endIndex, photos.length)}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={galleryText.nextPage}
              variant="outlined"
              onPress={() => changePage(1)}
            />
          </View>
        )}
      </View>
      <SortablePage
        key={startIndex}
        photos={photos.slice(startIndex, endIndex)}
        startIndex={startIndex}
        totalCount={photos.length}
        coverPhotoId={pet.coverPhotoId}
        onMove={movePhoto}
        onSelect={setSelectedPhotoId}
      />
      <FloatingButton icon={Check} label={commonText.done} onPress={onDone} />
      {selectedIndex >= 0 && (
        <MoveSheet
          index={selectedIndex}
          totalCount={photos.length}
          onMove={movePhoto}
          onClose={() => setSelectedPhotoId(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
