import { vetText } from '@/i18n/vet'
import { getResponseData } from '@/lib/api/client'
import { hasErrorStatus, ignoreNotFound } from '@/lib/api/errors'
import type { Schemas } from '@/lib/api/types'
import type { PersistedCache } from '@/lib/cache/persisted-cache'
import { queryKeys } from '@/lib/cache/query-keys'
import { removeRow, upsertRow } from '@/lib/rows'
import type { VetRecord } from '@/lib/vet/types'

import type { HandlersByType } from './operations'

export type NewVetRecord = Required<Omit<Schemas['VetRecordCreateRequest'], 'attachmentPhotoId'>>
type RecordReference = { petId: string; recordId: string; title: string }

export type VetOperation =
  | { type: 'updateVetInfo'; petId: string; body: Schemas['VetInfoUpdateRequest'] }
  | { type: 'createVetRecord'; petId: string; body: NewVetRecord; createdAt: string }
  | ({ type: 'updateVetRecord'; body: Schemas['VetRecordUpdateRequest'] } & RecordReference)
  | ({ type: 'deleteVetRecord' } & RecordReference)

function cacheRecord(cache: PersistedCache, record: VetRecord): Promise<void> {
  return cache.updateQuery<VetRecord[]>(queryKeys.vetRecords(record.petId), (records = []) =>
    upsertRow(records, record)
  )
}

function evictRecord(cache: PersistedCache, { petId, recordId }: RecordReference): Promise<void> {
  return cache.updateQuery<VetRecord[]>(queryKeys.vetRecords(petId), (records = []) =>
    removeRow(records, recordId)
  )
}

export const vetHandlers: HandlersByType<VetOperation> = {
  updateVetInfo: {
    sendOperation: async ({ petId, body }, { api, cache }) => {
      const params = { path: { pet_id: petId } }
      const vetInfo = await getResponseData(api.PATCH('/pets/{pet_id}/vet-info', { params, body }))
      await cache.updateQuery(queryKeys.vetInfo(petId), () => vetInfo)
    },
    describeOperation: () => vetText.operations.updateClinic,
  },
  createVetRecord: {
    sendOperation: async ({ petId, body }, { api, cache }) => {
      const params = { path: { pet_id: petId } }
      const request = api.POST('/pets/{pet_id}/vet-records', { params, body })
      await cacheRecord(cache, await getResponseData(request))
    },
    describeOperation: ({ body }) => vetText.operations.createRecord(body.title),
    getCreatedId: ({ body }) => body.id,
  },
  updateVetRecord: {
    sendOperation: async (operation, { api, cache }) => {
      const { recordId, body } = operation
      try {
        const params = { path: { record_id: recordId } }
        const request = api.PATCH('/vet-records/{record_id}', { params, body })
        await cacheRecord(cache, await getResponseData(request))
      } catch (error) {
        if (!hasErrorStatus(error, 404)) throw error
        // Another device deleted the record, so nothing will ever use the uploaded photo.
        if (body.attachmentPhotoId) {
          const params = { path: { photo_id: body.attachmentPhotoId } }
          await api.DELETE('/photos/{photo_id}', { params }).catch(ignoreNotFound)
        }
        await evictRecord(cache, operation)
        throw error
      }
    },
    describeOperation: ({ title, body }) =>
      body.attachmentPhotoId
        ? vetText.operations.attachPhoto(title)
        : vetText.operations.updateRecord(title),
    getRequiredIds: ({ recordId, body }) => [recordId, body.attachmentPhotoId],
  },
  deleteVetRecord: {
    sendOperation: async (operation, { api, cache }) => {
      const params = { path: { record_id: operation.recordId } }
      await api.DELETE('/vet-records/{record_id}', { params }).catch(ignoreNotFound)
      await evictRecord(cache, operation)
    },
    describeOperation: ({ title }) => vetText.operations.deleteRecord(title),
    getRequiredIds: ({ recordId }) => [recordId],
  },
}
