import { outboxText } from '@/i18n/outbox'
import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { upsertRow } from '@/lib/rows'

import type { HandlersByType } from './operations'

export type PhotoOperation = {
  type: 'uploadPhoto'
  petId: string
  photoId: string
  photoType: Schemas['PhotoType']
}

export const photoHandlers: HandlersByType<PhotoOperation> = {
  uploadPhoto: {
    sendOperation: async ({ petId, photoId, photoType }, context, onProgress) => {
      const photo = await context.api.uploadPhoto(petId, {
        fileUri: context.photoFiles.getPhotoUri(context.userId, photoId),
        fields: { id: photoId, type: photoType },
        onProgress,
      })
      await context.cache.updateQuery<Schemas['PhotoResponse'][]>(
        queryKeys.photos(petId),
        (photos = []) => upsertRow(photos, photo)
      )
    },
    describeOperation: () => outboxText.uploadPhoto,
    getCreatedId: ({ photoId }) => photoId,
    releaseResources: ({ photoId }, { photoFiles, userId }) =>
      photoFiles.deletePhoto(userId, photoId),
  },
}
