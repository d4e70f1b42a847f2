import type { Schemas } from '@/lib/api/types'
import { sortByIds } from '@/lib/photos/order'

import type { Tables } from './tables'
import { getRow, type Routes } from './types'

type Photo = Schemas['PhotoResponse']

export function insertPhoto(tables: Tables, petId: string, fields: Partial<Photo> = {}): Photo {
  const sortIndexes = [...tables.photos.values()].map(({ sortIndex }) => sortIndex)
  const photo: Photo = {
    id: crypto.randomUUID(),
    petId,
    type: 'gallery',
    width: 2048,
    height: 1536,
    caption: null,
    album: null,
    sortIndex: Math.max(-1, ...sortIndexes) + 1,
    takenAt: null,
    uploadedAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    ...fields,
  }
  tables.photos.set(photo.id, photo)
  return photo
}

export function createPhotoRoutes(tables: Tables): Routes {
  const { photos } = tables

  function listPhotos(petId: string): Photo[] {
    return [...photos.values()]
      .filter(photo => photo.petId === petId)
      .sort((first, second) => first.sortIndex - second.sortIndex)
  }

  return {
    '/pets/{pet_id}/photos': {
      get: ({ path }) => ({ items: listPhotos(path.pet_id) }),
      post: ({ path, body: { file, ...fields } }) =>
        photos.get(fields.id) ?? insertPhoto(tables, getRow(tables.pets, path.pet_id).id, fields),
    },
    '/pets/{pet_id}/photo-order': {
      put: ({ path, body }) => ({
        items: sortByIds(listPhotos(path.pet_id), body.photoIds).map((photo, sortIndex) =>
          Object.assign(photo, { sortIndex })
        ),
      }),
    },
    '/photos/{photo_id}': {
      patch: ({ path, body: { editedAt, ...fields } }) =>
        Object.assign(getRow(photos, path.photo_id), fields, { updatedAt: editedAt }),
      delete: ({ path }) => void photos.delete(getRow(photos, path.photo_id).id),
    },
  }
}
