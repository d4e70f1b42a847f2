import { applyEdit } from '@/lib/edits'
import { buildEmptyVetInfo } from '@/lib/vet/apply-operations'
import type { VetInfo, VetRecord } from '@/lib/vet/types'

import type { Tables } from './tables'
import { getRow, type Routes } from './types'

export function buildVetRecord(fields: Partial<VetRecord> = {}): VetRecord {
  return {
    id: crypto.randomUUID(),
    petId: crypto.randomUUID(),
    type: 'vaccination',
    title: 'Rabies',
    date: '2020-03-01',
    nextDue: null,
    notes: null,
    attachmentPhotoId: null,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    ...fields,
  }
}

export function insertVetRecord(
  tables: Tables,
  petId: string,
  fields: Partial<VetRecord> = {}
): VetRecord {
  const record = buildVetRecord({ ...fields, petId })
  tables.vetRecords.set(record.id, record)
  return record
}

export function upsertVetInfo(
  tables: Tables,
  petId: string,
  fields: Partial<VetInfo> = {}
): VetInfo {
  const vetInfo = { ...buildEmptyVetInfo(petId), ...tables.vetInfo.get(petId), ...fields }
  tables.vetInfo.set(petId, vetInfo)
  return vetInfo
}

export function createVetRoutes(tables: Tables): Routes {
  const { pets, vetRecords } = tables
  return {
    '/pets/{pet_id}/vet-info': {
      get: ({ path }) => upsertVetInfo(tables, getRow(pets, path.pet_id).id),
      patch: ({ path, body }) =>
        upsertVetInfo(tables, getRow(pets, path.pet_id).id, applyEdit({}, body)),
    },
    '/pets/{pet_id}/vet-records': {
      get: ({ path }) => ({
        items: [...vetRecords.values()].filter(({ petId }) => petId === path.pet_id),
      }),
      post: ({ path, body }) =>
        vetRecords.get(body.id) ?? insertVetRecord(tables, getRow(pets, path.pet_id).id, body),
    },
    '/vet-records/{record_id}': {
      patch: ({ path, body }) => {
        const record = getRow(vetRecords, path.record_id)
        return Object.assign(record, applyEdit(record, body))
      },
      delete: ({ path }) => void vetRecords.delete(getRow(vetRecords, path.record_id).id),
    },
  }
}
