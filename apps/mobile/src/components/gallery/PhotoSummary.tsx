import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Notice, Text } from '@/components/ui'
import { useUploadEntry } from '@/hooks/use-outbox'
import { galleryText } from '@/i18n/gallery'
import { formatLongDate } from '@/lib/dates'
import type { OutboxEntry } from '@/lib/outbox/types'
import type { Photo } from '@/lib/photos/apply-operations'
import { getUploadState } from '@/lib/photos/upload-state'
import { joinDetails } from '@/lib/text'
import { fixedColors, layout, spacing } from '@/theme'

function UploadNotice({ upload }: { upload: OutboxEntry }): ReactNode {
  if (upload.rejection) return <Notice tone="error" icon={CircleAlert} message={upload.rejection} />
  if (getUploadState(upload) === 'failed')
    return <Notice tone="warning" icon={CircleAlert} message={galleryText.uploadNotes.failed} />
  return <Notice icon={CloudUpload} message={galleryText.uploadNotes.pending} />
}

/** Drawn over the bottom of the photo, so that the photo keeps its size from page to page. */
export function PhotoSummary({ photo }: { photo: Photo }): ReactNode {
  const upload = useUploadEntry(photo.id)
  const details = joinDetails(photo.album, photo.takenAt && formatLongDate(photo.takenAt))
  if (!photo.caption && !details && !upload) return null
  return (
    <ScrollView style={styles.panel} contentContainerStyle={[layout.column, styles.content]}>
      {photo.caption && <Text color="onPhoto">{photo.caption}</Text>}
      {details !== '' && (
        <Text variant="label" color="onPhoto">
          {details}
        </Text>
      )}
      {upload && <UploadNotice upload={upload} />}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '42%',
    backgroundColor: fixedColors.photoScrim,
  },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
