import type { Pet } from '@/lib/api/types'
import { createEditTimestamp, hasChanges, pickChangedFields } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import { buildPetUpdate } from '@/lib/pets/form-operations'

import type { Photo } from './apply-operations'

type PhotoDetails = Pick<Photo, 'caption' | 'album'>

export function buildDetailsOperations(pet: Pet, photo: Photo, details: PhotoDetails): Operation[] {
  const changes = pickChangedFields<PhotoDetails>(photo, details)
  if (!hasChanges(changes)) return []
  const body = { ...changes, editedAt: createEditTimestamp(photo) }
  return [{ type: 'updatePhoto', petId: pet.id, photoId: photo.id, body }]
}

/** A deleted cover is also cleared by an edit, so that the pet shows the change while offline. */
export function buildDeleteOperations(pet: Pet, photoId: string): Operation[] {
  const deletion: Operation = { type: 'deletePhoto', petId: pet.id, photoId }
  if (pet.coverPhotoId !== photoId) return [deletion]
  return [buildPetUpdate(pet, { coverPhotoId: null }), deletion]
}

export function buildReorderOperation(pet: Pet, photoIds: string[]): Operation {
  const body = { photoIds, editedAt: createEditTimestamp(pet) }
  return { type: 'reorderPhotos', petId: pet.id, body }
}
