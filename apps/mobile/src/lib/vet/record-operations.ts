import type { Schemas } from '@/lib/api/types'
import { createEditTimestamp, hasChanges, pickChangedFields } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import type { NewVetRecord } from '@/lib/outbox/vet-operations'

import { buildUnconfirmedRecord } from './apply-operations'
import type { RecordFormValues } from './record-form'
import type { VetRecord } from './types'

type RecordFields = Omit<NewVetRecord, 'id'>
type RecordChanges = Omit<Schemas['VetRecordUpdateRequest'], 'editedAt'>

function buildRecordFields({ type, title, date, nextDue, notes }: RecordFormValues): RecordFields {
  return { type, title, date, nextDue, notes: notes || null }
}

function buildUpdate(record: VetRecord, changes: RecordChanges): Operation {
  const body = { ...changes, editedAt: createEditTimestamp(record) }
  const { petId, id: recordId, title } = record
  return { type: 'updateVetRecord', petId, recordId, title, body }
}

/** The attachment is an edit of its own, so that a slow or rejected upload cannot cost the text. */
function buildAttachmentOperations(
  record: VetRecord,
  attachment: RecordFormValues['attachment']
): Operation[] {
  const photoId = attachment?.photoId ?? null
  if (photoId === record.attachmentPhotoId) return []
  const update = buildUpdate(record, { attachmentPhotoId: photoId })
  if (!photoId) return [update]
  return [
    { type: 'uploadPhoto', petId: record.petId, photoId, photoType: 'vet_attachment' },
    update,
  ]
}

export function buildCreateOperations(
  petId: string,
  recordId: string,
  values: RecordFormValues
): Operation[] {
  const body = { id: recordId, ...buildRecordFields(values) }
  const createdAt = new Date().toISOString()
  return [
    { type: 'createVetRecord', petId, body, createdAt },
    ...buildAttachmentOperations(buildUnconfirmedRecord(petId, body, createdAt), values.attachment),
  ]
}

/** `record` is the record as it was when the form opened. */
export function buildEditOperations(record: VetRecord, values: RecordFormValues): Operation[] {
  const changes = pickChangedFields<RecordFields>(record, buildRecordFields(values))
  const updates = hasChanges(changes) ? [buildUpdate(record, changes)] : []
  return [...updates, ...buildAttachmentOperations(record, values.attachment)]
}
