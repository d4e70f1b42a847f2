import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip, IconButton } from '@/components/ui'
import { galleryText } from '@/i18n/gallery'
import { spacing } from '@/theme'

interface GalleryToolbarProps {
  albums: string[]
  selectedAlbum: string | undefined
  photoCount: number
  onSelectAlbum: (album: string | undefined) => void
  onReorder?: () => void
}

export function GalleryToolbar({
  albums,
  selectedAlbum,
  photoCount,
  onSelectAlbum,
  onReorder,
}: GalleryToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={galleryText.albumsLabel}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...albums].map(album => (
          <Chip
            key={album ?? ''}
            role="radio"
            label={album ?? galleryText.allPhotos(photoCount)}
            isSelected={album === selectedAlbum}
            onPress={() => onSelectAlbum(album)}
          />
        ))}
      </ScrollView>
      {onReorder && (
        <IconButton icon={ArrowUpDown} label={galleryText.reorder} onPress={onReorder} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  chips: { gap: spacing.sm, paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
})
