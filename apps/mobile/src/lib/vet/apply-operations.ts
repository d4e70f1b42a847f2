import { applyEdit, NEVER_EDITED } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import { vetHandlers, type NewVetRecord, type VetOperation } from '@/lib/outbox/vet-operations'
import { removeRow, updateRow } from '@/lib/rows'

import type { VetInfo, VetRecord } from './types'

export function isVetOperation(operation: Operation): operation is VetOperation {
  return operation.type in vetHandlers
}

export function buildEmptyVetInfo(petId: string): VetInfo {
  return { petId, clinicName: null, clinicPhone: null, updatedAt: NEVER_EDITED }
}

export function buildUnconfirmedRecord(
  petId: string,
  body: NewVetRecord,
  createdAt: string
): VetRecord {
  return { ...body, petId, attachmentPhotoId: null, createdAt, updatedAt: createdAt }
}

export function applyVetInfoOperations(vetInfo: VetInfo, operations: VetOperation[]): VetInfo {
  return operations
    .filter(operation => operation.type === 'updateVetInfo')
    .reduce((row, { body }) => applyEdit(row, body), vetInfo)
}

function applyRecordOperation(records: VetRecord[], operation: VetOperation): VetRecord[] {
  switch (operation.type) {
    case 'createVetRecord':
      // A refetch can return the record before a lost response has been retried.
      return records.some(({ id }) => id === operation.body.id)
        ? records
        : [buildUnconfirmedRecord(operation.petId, operation.body, operation.createdAt), ...records]
    case 'updateVetRecord':
      return updateRow(records, operation.recordId, row => applyEdit(row, operation.body))
    case 'deleteVetRecord':
      return removeRow(records, operation.recordId)
    case 'updateVetInfo':
      return records
  }
}

function compareNewestFirst(first: VetRecord, second: VetRecord): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1
  return Date.parse(second.createdAt) - Date.parse(first.createdAt)
}

/** Returns the records, newest first, as they will be once `operations` are sent. */
export function applyRecordOperations(
  records: VetRecord[],
  operations: VetOperation[]
): VetRecord[] {
  return [...operations.reduce(applyRecordOperation, records)].sort(compareNewestFirst)
}
