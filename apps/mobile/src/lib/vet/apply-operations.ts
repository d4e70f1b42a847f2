import { applyEdit, NEVER_EDITED } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import { vetHandlers, type NewVetRecord, type VetOperation } from '@/lib/outbox/vet-operations'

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

function applyRecordOperation(recordsById: Map<string, VetRecord>, operation: VetOperation): void {
  switch (operation.type) {
    case 'createVetRecord': {
      const { petId, body, createdAt } = operation
      // A refetch can return the record before a lost response has been retried.
      if (!recordsById.has(body.id))
        recordsById.set(body.id, buildUnconfirmedRecord(petId, body, createdAt))
      break
    }
    case 'updateVetRecord': {
      const record = recordsById.get(operation.recordId)
      if (record) recordsById.set(record.id, applyEdit(record, operation.body))
      break
    }
    case 'deleteVetRecord':
      recordsById.delete(operation.recordId)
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
  const recordsById = new Map(records.map(record => [record.id, record]))
  for (const operation of operations) applyRecordOperation(recordsById, operation)
  return [...recordsById.values()].sort(compareNewestFirst)
}
