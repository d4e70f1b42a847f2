import type { ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { useFloatingButtonPadding } from '@/components/ui'
import { galleryText } from '@/i18n/gallery'
import type { Photo } from '@/lib/photos/apply-operations'
import { listMoves } from '@/lib/photos/order'
import { useServices } from '@/providers/ServicesProvider'
import { spacing } from '@/theme'

import { COLUMN_COUNT, TILE_GAP } from './grid-layout'
import { PhotoTile, useTileLabel, type PhotoTileProps } from './PhotoTile'

/** Indexes count from the first photo of the first page. */
interface MoveProps {
  totalCount: number
  onMove: (fromIndex: number, toIndex: number) => void
  onSelect: (photoId: string) => void
}

interface SortableTileProps extends PhotoTileProps, MoveProps {
  index: number
}

function SortableTile({
  index,
  totalCount,
  onMove,
  onSelect,
  ...tile
}: SortableTileProps): ReactNode {
  const label = useTileLabel(tile, index)
  const moves = listMoves(index, totalCount)

  function selectPhoto(): void {
    onSelect(tile.photo.id)
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName)
    if (move) onMove(index, move.toIndex)
    else selectPhoto()
  }

  return (
    <Sortable.Touchable onTap={selectPhoto}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[
          { name: 'activate' },
          ...moves.map(({ name }) => ({ name, label: galleryText.moves[name] })),
        ]}
        onAccessibilityAction={handleAction}
        onAccessibilityTap={selectPhoto}
      >
        <PhotoTile {...tile} />
      </View>
    </Sortable.Touchable>
  )
}

interface SortablePageProps extends MoveProps {
  photos: Photo[]
  startIndex: number
  coverPhotoId: string | null
}

export function SortablePage({
  photos,
  startIndex,
  coverPhotoId,
  ...moveProps
}: SortablePageProps): ReactNode {
  const { haptics } = useServices()
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const buttonPadding = useFloatingButtonPadding()

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={[styles.content, buttonPadding]}>
      <Sortable.Grid
        data={photos}
        columns={COLUMN_COUNT}
        rowGap={TILE_GAP}
        columnGap={TILE_GAP}
        scrollableRef={scrollRef}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.playEffect('medium')}
        onDragEnd={({ fromIndex, toIndex }) =>
          moveProps.onMove(startIndex + fromIndex, startIndex + toIndex)
        }
        renderItem={({ item, index }) => (
          <SortableTile
            {...moveProps}
            photo={item}
            index={startIndex + index}
            isCover={item.id === coverPhotoId}
          />
        )}
      />
    </Animated.ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
