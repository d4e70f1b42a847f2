import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, IconDisc, Text } from '@/components/ui'
import { vetText } from '@/i18n/vet'
import { formatDayAndMonth } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import type { RecordWithStatus } from '@/lib/vet/due-status'
import { layout, spacing } from '@/theme'

import { AttachmentImage } from './AttachmentImage'
import { DUE_LEVEL_STYLES, DueStatusPill } from './DueStatusPill'
import { RECORD_ICONS } from './record-icons'

interface RecordCardProps extends RecordWithStatus {
  onSelect: (recordId: string) => void
}

export const RecordCard = memo(function RecordCard({
  record,
  dueStatus,
  onSelect,
}: RecordCardProps): ReactNode {
  const tone = dueStatus ? DUE_LEVEL_STYLES[dueStatus.level].tone : 'primary'
  return (
    <Card onPress={() => onSelect(record.id)} style={styles.card}>
      <IconDisc icon={RECORD_ICONS[record.type]} tone={tone} />
      <View style={[layout.fill, styles.details]}>
        <View>
          <Text variant="subtitle">{record.title}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {joinDetails(vetText.types[record.type], formatDayAndMonth(record.date))}
          </Text>
        </View>
        {record.notes && (
          <Text variant="small" numberOfLines={2}>
            {record.notes}
          </Text>
        )}
        {dueStatus && <DueStatusPill dueStatus={dueStatus} />}
      </View>
      {record.attachmentPhotoId && (
        <AttachmentImage photoId={record.attachmentPhotoId} size="small" />
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
  details: { gap: 6 },
})
