import { Image } from 'expo-image'
import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui'
import { THUMBNAIL_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import type { PickedPhoto } from '@/services/photos'
import { durations, layout, radii, useAppTheme } from '@/theme'

interface AttachmentImageProps {
  photoId: string
  /** Shown for a photo that has not been saved yet. */
  pickedPhoto?: PickedPhoto
  size: 'small' | 'large'
}

export function AttachmentImage({ photoId, pickedPhoto, size }: AttachmentImageProps): ReactNode {
  const { colors } = useAppTheme()
  const savedSource = usePhotoSource(photoId, THUMBNAIL_WIDTH)
  const frameColors = { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant }
  return (
    <View aria-hidden style={[layout.center, styles.frame, styles[size], frameColors]}>
      <Icon icon={Paperclip} color="onSurfaceVariant" />
      <Image
        source={pickedPhoto ?? savedSource}
        recyclingKey={photoId}
        contentFit={size === 'large' ? 'contain' : 'cover'}
        transition={durations.fast}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, overflow: 'hidden' },
  small: { width: 44, height: 44, borderRadius: radii.control },
  large: { height: 160, borderRadius: radii.card },
})
