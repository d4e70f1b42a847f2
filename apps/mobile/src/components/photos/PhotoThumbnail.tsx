import { Image } from 'expo-image'
import ImageIcon from 'lucide-react-native/icons/image'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { Icon } from '@/components/ui'
import { useOnResume } from '@/hooks/use-connectivity'
import { THUMBNAIL_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import { layout, useAppTheme } from '@/theme'

interface PhotoThumbnailProps {
  photoId: string
  style: StyleProp<ViewStyle>
  /** Drawn over the photo. */
  children?: ReactNode
}

/** Decorative: the control around it carries the label. */
export function PhotoThumbnail({ photoId, style, children }: PhotoThumbnailProps): ReactNode {
  const backgroundColor = useAppTheme().colors.outlineVariant
  const source = usePhotoSource(photoId, THUMBNAIL_WIDTH)
  const [failedUri, setFailedUri] = useState<string>()
  // Mounting the image again repeats its download.
  useOnResume(() => setFailedUri(undefined))

  return (
    <View aria-hidden style={[layout.center, styles.frame, { backgroundColor }, style]}>
      {failedUri === source?.uri ? (
        <Icon icon={ImageIcon} color="onSurfaceVariant" size={24} strokeWidth={1.5} />
      ) : (
        <Image
          source={source}
          recyclingKey={photoId}
          cachePolicy="memory-disk"
          onError={() => setFailedUri(source?.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } })
