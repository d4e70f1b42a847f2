import type { Schemas } from '@/lib/api/types'
import { applyEdit, NEVER_EDITED } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import { photoHandlers, type PhotoOperation } from '@/lib/outbox/photo-operations'
import type { OutboxEntry } from '@/lib/outbox/types'

import { sortByIds } from './order'

/** The fields that a photo has both before and after its upload. */
export type Photo = Pick<
  Schemas['PhotoResponse'],
  'id' | 'type' | 'caption' | 'album' | 'takenAt' | 'updatedAt'
>

function isPhotoOperation(operation: Operation): operation is PhotoOperation {
  return operation.type in photoHandlers
}

/** Includes rejected uploads, whose photos stay visible until the user removes them. */
export function listPhotoOperations(entries: OutboxEntry[], petId: string): PhotoOperation[] {
  return entries
    .filter(({ operation }) => operation.petId === petId)
    .filter(({ operation, rejection }) => !rejection || operation.type === 'uploadPhoto')
    .map(({ operation }) => operation)
    .filter(isPhotoOperation)
}

export function indexPhotos(photos: Photo[]): Map<string, Photo> {
  return new Map(photos.map(photo => [photo.id, photo]))
}

function buildUnconfirmedPhoto(upload: Extract<PhotoOperation, { type: 'uploadPhoto' }>): Photo {
  return {
    id: upload.photoId,
    type: upload.photoType,
    caption: null,
    album: upload.album ?? null,
    takenAt: upload.takenAt ?? null,
    updatedAt: NEVER_EDITED,
  }
}

export function applyPhotoOperations(photos: Photo[], operations: PhotoOperation[]): Photo[] {
  let photosById = indexPhotos(photos)
  for (const operation of operations) {
    switch (operation.type) {
      case 'uploadPhoto':
        // A refetch can return the photo before a lost response has been retried.
        if (!photosById.has(operation.photoId))
          photosById.set(operation.photoId, buildUnconfirmedPhoto(operation))
        break
      case 'updatePhoto': {
        const photo = photosById.get(operation.photoId)
        if (photo) photosById.set(photo.id, applyEdit(photo, operation.body))
        break
      }
      case 'deletePhoto':
        photosById.delete(operation.photoId)
        break
      case 'reorderPhotos':
        photosById = indexPhotos(sortByIds([...photosById.values()], operation.body.photoIds))
    }
  }
  return [...photosById.values()]
}
