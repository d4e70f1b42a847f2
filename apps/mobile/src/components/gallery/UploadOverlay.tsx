import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle as ProgressCircle } from 'react-native-progress'

import { Icon, Text } from '@/components/ui'
import { useUploadProgress } from '@/hooks/use-outbox'
import { galleryText } from '@/i18n/gallery'
import type { OutboxEntry } from '@/lib/outbox/types'
import { getUploadState } from '@/lib/photos/upload-state'
import { fixedColors, layout, radii, useAppTheme } from '@/theme'

const ICON_SIZE = 24
const STATE_ICONS = { pending: CloudUpload, failed: RefreshCw, rejected: CircleAlert }

export function UploadOverlay({ upload }: { upload: OutboxEntry }): ReactNode {
  const { colors } = useAppTheme()
  const progress = useUploadProgress(upload)
  const state = getUploadState(upload)
  const border = state === 'rejected' && { borderWidth: 3, borderColor: colors.error }
  return (
    <View style={[StyleSheet.absoluteFill, layout.center, styles.scrim, border]}>
      {progress === null ? (
        <Icon icon={STATE_ICONS[state]} color="onPhoto" size={ICON_SIZE} />
      ) : (
        <ProgressCircle
          animated={false}
          progress={progress}
          size={ICON_SIZE}
          borderWidth={0}
          color={colors.onPhoto}
          unfilledColor={colors.outline}
        />
      )}
      <Text variant="caption" weight="semibold" color="onPhoto" maxFontSizeMultiplier={1.3}>
        {progress === null ? galleryText.uploadStates[state] : galleryText.uploading}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  scrim: { gap: 2, borderRadius: radii.control, backgroundColor: fixedColors.photoScrim },
})
