import { outboxText } from '@/i18n/outbox'
import { getResponseData } from '@/lib/api/client'
import { ignoreNotFound } from '@/lib/api/errors'
import type { Schemas } from '@/lib/api/types'
import type { PersistedCache } from '@/lib/cache/persisted-cache'
import { queryKeys } from '@/lib/cache/query-keys'
import { buildPhotosQuery } from '@/lib/photos/query'
import { removeRow, upsertRow } from '@/lib/rows'

import type { HandlersByType, Operation } from './operations'

type ServerPhoto = Schemas['PhotoResponse']

export type PhotoOperation =
  | {
      type: 'uploadPhoto'
      petId: string
      photoId: string
      photoType: Schemas['PhotoType']
      album?: string
      takenAt?: string
    }
  | { type: 'updatePhoto'; petId: string; photoId: string; body: Schemas['PhotoUpdateRequest'] }
  | { type: 'deletePhoto'; petId: string; photoId: string }
  | { type: 'reorderPhotos'; petId: string; body: Schemas['PhotoOrderRequest'] }

/** Leaves a list that was never loaded uncached, since a partial one would look complete. */
function updateCachedPhotos(
  cache: PersistedCache,
  petId: string,
  update: (photos: ServerPhoto[]) => ServerPhoto[]
): Promise<void> {
  return cache.updateQuery<ServerPhoto[]>(
    queryKeys.photos(petId),
    photos => photos && update(photos)
  )
}

function targetsPhoto(operation: Operation, photoId: string): boolean {
  switch (operation.type) {
    case 'uploadPhoto':
    case 'updatePhoto':
      return operation.photoId === photoId
    case 'updatePet':
      // A cover change is always an edit of its own, so it holds no other field.
      return operation.body.coverPhotoId === photoId
    default:
      return false
  }
}

export const photoHandlers: HandlersByType<PhotoOperation> = {
  uploadPhoto: {
    sendOperation: async (operation, { api, cache, photoFiles, userId }, onProgress) => {
      const { petId, photoId, photoType, album, takenAt } = operation
      // Once the photo leaves the outbox, only a cached list can show it.
      await cache.ensureQuery(buildPhotosQuery(api, petId))
      const photo = await api.uploadPhoto(petId, {
        fileUri: photoFiles.getPhotoUri(userId, photoId),
        fields: {
          id: photoId,
          type: photoType,
          ...(album && { album }),
          ...(takenAt && { takenAt }),
        },
        onProgress,
      })
      await updateCachedPhotos(cache, petId, photos => upsertRow(photos, photo))
    },
    describeOperation: () => outboxText.uploadPhoto,
    isLowPriority: true,
    getCreatedId: ({ photoId }) => photoId,
    releaseResources: ({ photoId }, { photoFiles, userId }) =>
      photoFiles.deletePhoto(userId, photoId),
  },
  updatePhoto: {
    sendOperation: async ({ petId, photoId, body }, { api, cache }) => {
      const photo = await getResponseData(
        api.PATCH('/photos/{photo_id}', { params: { path: { photo_id: photoId } }, body })
      )
      await updateCachedPhotos(cache, petId, photos => upsertRow(photos, photo))
    },
    describeOperation: () => outboxText.updatePhoto,
    // Sending its photo ahead of earlier uploads would change the gallery's order.
    isLowPriority: true,
    getRequiredIds: ({ photoId }) => [photoId],
  },
  deletePhoto: {
    // Also sent for a pending photo, because an upload's response may have been lost.
    sendOperation: async ({ petId, photoId }, { api, cache }) => {
      await api
        .DELETE('/photos/{photo_id}', { params: { path: { photo_id: photoId } } })
        .catch(ignoreNotFound)
      await updateCachedPhotos(cache, petId, photos => removeRow(photos, photoId))
    },
    describeOperation: () => outboxText.deletePhoto,
    isDeletion: true,
    // If a crash leaves the superseded upload queued, it must not follow the delete.
    getRequiredIds: ({ photoId }) => [photoId],
    supersedesOperation: ({ photoId }, earlierOperation) => targetsPhoto(earlierOperation, photoId),
  },
  reorderPhotos: {
    sendOperation: async ({ petId, body }, { api, cache }) => {
      const { items } = await getResponseData(
        api.PUT('/pets/{pet_id}/photo-order', { params: { path: { pet_id: petId } }, body })
      )
      await cache.updateQuery(queryKeys.photos(petId), () => items)
    },
    describeOperation: () => outboxText.reorderPhotos,
    // It follows the uploads that it lists, without making later edits wait for them.
    isLowPriority: true,
    supersedesOperation: ({ petId }, earlierOperation) =>
      earlierOperation.type === 'reorderPhotos' && earlierOperation.petId === petId,
  },
}
