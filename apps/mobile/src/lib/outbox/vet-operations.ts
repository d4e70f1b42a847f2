import { vetText } from '@/i18n/vet'
import { getResponseData } from '@/lib/api/client'
import { hasErrorStatus, ignoreNotFound } from '@/lib/api/errors'
import type { Schemas } from '@/lib/api/types'
import type { PersistedCache } from '@/lib/cache/persisted-cache'
import { queryKeys } from '@/lib/cache/query-keys'
import { removeRow, upsertRow } from '@/lib/rows'
import { buildVetRecordsQuery } from '@/lib/vet/queries'
import type { VetRecord } from '@/lib/vet/types'

import type { HandlersByType } from './operations'

export type NewVetRecord = Required<Omit<Schemas['VetRecordCreateRequest'], 'attachmentPhotoId'>>
type RecordReference = { petId: string; recordId: string; title: string }

export type VetOperation =
  | { type: 'updateVetInfo'; petId: string; body: Schemas['VetInfoUpdateRequest'] }
  | { type: 'createVetRecord'; petId: string; body: NewVetRecord; createdAt: string }
  | ({ type: 'updateVetRecord'; body: Schemas['VetRecordUpdateRequest'] } & RecordReference)
  | ({ type: 'deleteVetRecord' } & RecordReference)

/** Leaves a list that was never loaded uncached, since a partial one would look complete. */
function cacheRecord(cache: PersistedCache, record: VetRecord): Promise<void> {
  return cache.updateQuery<VetRecord[]>(
    queryKeys.vetRecords(record.petId),
    records => records && upsertRow(records, record)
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
      // Once the record leaves the outbox, only a cached list can show it.
      await cache.ensureQuery(buildVetRecordsQuery(api, petId))
      const params = { path: { pet_id: petId } }
      const request = api.POST('/pets/{pet_id}/vet-records', { params, body })
      await cacheRecord(cache, await getResponseData(request))
    },
    describeOperation: ({ body }) => vetText.operations.createRecord(body.title),
    getCreatedId: ({ body }) => body.id,
  },
  updateVetRecord: {
    sendOperation: async ({ recordId, body }, { api, cache }) => {
      try {
        const params = { path: { record_id: recordId } }
        const request = api.PATCH('/vet-records/{record_id}', { params, body })
        await cacheRecord(cache, await getResponseData(request))
      } catch (error) {
        // Another device deleted the record, so nothing will ever use the uploaded photo.
        if (hasErrorStatus(error, 404) && body.attachmentPhotoId) {
          const params = { path: { photo_id: body.attachmentPhotoId } }
          await api.DELETE('/photos/{photo_id}', { params }).catch(ignoreNotFound)
        }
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
    sendOperation: async ({ petId, recordId }, { api, cache }) => {
      const params = { path: { record_id: recordId } }
      await api.DELETE('/vet-records/{record_id}', { params }).catch(ignoreNotFound)
      await cache.updateQuery<VetRecord[]>(
        queryKeys.vetRecords(petId),
        records => records && removeRow(records, recordId)
      )
    },
    describeOperation: ({ title }) => vetText.operations.deleteRecord(title),
    getRequiredIds: ({ recordId }) => [recordId],
  },
}
