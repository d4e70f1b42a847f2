import { useNavigation } from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'

import { DetailRow } from '@/components/pets/DetailRow'
import { FullScreenPhoto } from '@/components/photos/FullScreenPhoto'
import { BottomSheet, Button, Card, ListGroup, Notice, PressableScale, Text } from '@/components/ui'
import { vetText } from '@/i18n/vet'
import { formatLongDate } from '@/lib/dates'
import type { RecordWithStatus } from '@/lib/vet/due-status'
import type { StackParamList } from '@/navigation/types'

import { AttachmentImage } from './AttachmentImage'
import { DueStatusPill } from './DueStatusPill'

interface RecordSheetProps extends RecordWithStatus {
  onClose: () => void
}

export function RecordSheet({ record, dueStatus, onClose }: RecordSheetProps): ReactNode {
  const navigation = useNavigation()
  const [isPhotoOpen, setIsPhotoOpen] = useState(false)
  const { petId, nextDue, notes, attachmentPhotoId } = record

  function openForm(params: StackParamList['VetRecordForm']): void {
    onClose()
    navigation.navigate('VetRecordForm', params)
  }

  if (isPhotoOpen && attachmentPhotoId)
    return <FullScreenPhoto photoId={attachmentPhotoId} onClose={() => setIsPhotoOpen(false)} />
  return (
    <BottomSheet title={record.title} onClose={onClose}>
      {dueStatus && <DueStatusPill dueStatus={dueStatus} />}
      {nextDue && !dueStatus && <Notice icon={Check} message={vetText.replacedHint} />}
      <ListGroup>
        <DetailRow label={vetText.fields.type} value={vetText.types[record.type]} />
        <DetailRow label={vetText.fields.date} value={formatLongDate(record.date)} />
        {nextDue && <DetailRow label={vetText.fields.nextDue} value={formatLongDate(nextDue)} />}
      </ListGroup>
      {notes && (
        <Card>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      {attachmentPhotoId && (
        <PressableScale
          aria-label={vetText.attachment.open}
          pressedScale={0.98}
          onPress={() => setIsPhotoOpen(true)}
        >
          <AttachmentImage photoId={attachmentPhotoId} size="large" />
        </PressableScale>
      )}
      {dueStatus && (
        <Button
          icon={Check}
          label={vetText.addFollowUp}
          onPress={() => openForm({ petId, previousRecord: record })}
        />
      )}
      <Button
        variant="tonal"
        icon={Pencil}
        label={vetText.editRecord}
        onPress={() => openForm({ petId, record })}
      />
    </BottomSheet>
  )
}
