import { FlashList, type FlashListRef } from '@shopify/flash-list'
import Images from 'lucide-react-native/icons/images'
import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { View } from 'react-native'

import { Notice, PressableScale, useFloatingButtonPadding } from '@/components/ui'
import type { Gallery } from '@/hooks/api/use-photos'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { galleryText } from '@/i18n/gallery'
import type { Pet } from '@/lib/api/types'
import type { Photo } from '@/lib/photos/apply-operations'

import { GallerySkeleton } from './GallerySkeleton'
import { GalleryViewer, type ViewerSelection } from './GalleryViewer'
import { COLUMN_COUNT, gridStyles } from './grid-layout'
import { PhotoTile, useTileLabel, type PhotoTileProps } from './PhotoTile'

interface GridCellProps extends PhotoTileProps {
  index: number
  onPress: () => void
  onLongPress?: () => void
}

function GridCell({ index, onPress, onLongPress, ...tile }: GridCellProps): ReactNode {
  return (
    <PressableScale
      aria-label={useTileLabel(tile, index)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={gridStyles.cell}
    >
      <PhotoTile {...tile} />
    </PressableScale>
  )
}

interface PhotoGridProps {
  listRef: Ref<FlashListRef<Photo>>
  pet: Pet
  gallery: Gallery
  album: string | undefined
  /** The gallery's photos that are in `album`. */
  photos: Photo[]
  emptyState: ReactElement
  onReorder?: (index: number) => void
}

export function PhotoGrid({
  listRef,
  pet,
  gallery,
  album,
  photos,
  emptyState,
  onReorder,
}: PhotoGridProps): ReactNode {
  const { isLoaded, error, refetch } = gallery
  const buttonPadding = useFloatingButtonPadding()
  const refreshControl = usePullToRefresh(refetch)
  const [selection, setSelection] = useState<ViewerSelection | null>(null)

  if (photos.length === 0 && !isLoaded && !error) return <GallerySkeleton />
  return (
    <>
      <FlashList
        key={album}
        ref={listRef}
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={photo => photo.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...gridStyles.grid, ...buttonPadding }}
        refreshControl={refreshControl}
        ListEmptyComponent={emptyState}
        ListHeaderComponent={
          photos.length > 0 && !isLoaded && error ? (
            <View style={gridStyles.cell}>
              <Notice icon={Images} message={galleryText.partialList} />
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <GridCell
            photo={item}
            index={index}
            isCover={item.id === pet.coverPhotoId}
            onPress={() =>
              setSelection({ photoIds: photos.map(({ id }) => id), initialIndex: index })
            }
            onLongPress={onReorder && (() => onReorder(index))}
          />
        )}
      />
      {selection && (
        <GalleryViewer
          {...selection}
          pet={pet}
          gallery={gallery}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  )
}
