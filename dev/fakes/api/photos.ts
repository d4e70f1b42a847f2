import type { Schemas } from '@/lib/api/types'

import type { Tables } from './tables'
import { getRow, type Routes } from './types'

type Photo = Schemas['PhotoResponse']

export function insertPhoto(tables: Tables, petId: string, fields: Partial<Photo> = {}): Photo {
  const photo: Photo = {
    id: crypto.randomUUID(),
    petId,
    type: 'gallery',
    width: 2048,
    height: 1536,
    caption: null,
    album: null,
    sortIndex: tables.photos.size,
    takenAt: null,
    uploadedAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    ...fields,
  }
  tables.photos.set(photo.id, photo)
  return photo
}

export function createPhotoRoutes(tables: Tables): Routes {
  return {
    '/pets/{pet_id}/photos': {
      get: ({ path }) => ({
        items: [...tables.photos.values()].filter(({ petId }) => petId === path.pet_id),
      }),
      post: ({ path, body: { file, ...fields } }) =>
        tables.photos.get(fields.id) ??
        insertPhoto(tables, getRow(tables.pets, path.pet_id).id, fields),
    },
  }
}
