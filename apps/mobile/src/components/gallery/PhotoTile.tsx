import Star from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail'
import { Icon, Text } from '@/components/ui'
import { useUploadEntry } from '@/hooks/use-outbox'
import { galleryText } from '@/i18n/gallery'
import type { Photo } from '@/lib/photos/apply-operations'
import { getUploadState } from '@/lib/photos/upload-state'
import { joinDetails } from '@/lib/text'
import { fixedColors, layout, radii, spacing } from '@/theme'

import { gridStyles } from './grid-layout'
import { UploadOverlay } from './UploadOverlay'

export interface PhotoTileProps {
  photo: Photo
  isCover: boolean
}

/** Returns all that the tile shows, for the label of the control around it. */
export function useTileLabel({ photo, isCover }: PhotoTileProps, index: number): string {
  const upload = useUploadEntry(photo.id)
  return joinDetails(
    galleryText.photoNumber(index),
    photo.caption,
    isCover ? galleryText.cover : null,
    upload && galleryText.uploadStates[getUploadState(upload)]
  )
}

export function PhotoTile({ photo, isCover }: PhotoTileProps): ReactNode {
  const upload = useUploadEntry(photo.id)
  return (
    <PhotoThumbnail photoId={photo.id} style={gridStyles.tile}>
      {upload && <UploadOverlay upload={upload} />}
      {isCover && (
        <View style={[layout.row, styles.badge]}>
          <Icon icon={Star} color="onPhoto" size={12} />
          <Text variant="caption" weight="semibold" color="onPhoto" maxFontSizeMultiplier={1.3}>
            {galleryText.cover}
          </Text>
        </View>
      )}
    </PhotoThumbnail>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: fixedColors.photoScrim,
  },
})
