import { createStore, del, entries, set } from 'idb-keyval'

import { resizePhoto } from '@/services/native/resize-photo'
import type { PhotoFileService } from '@/services/photos'

/** Keeps pending photos in IndexedDB, so that they survive a reload. */
export async function createPhotoFileService(): Promise<PhotoFileService> {
  const store = createStore('pending-photos', 'files')
  const storedFiles = await entries<string, Blob>(store)
  const urlsByKey = new Map(storedFiles.map(([key, blob]) => [key, URL.createObjectURL(blob)]))

  function deleteFile(key: string): Promise<void> {
    urlsByKey.delete(key)
    return del(key, store)
  }

  return {
    storePhoto: async (userId, photoId, photo) => {
      const blob = await (await fetch(await resizePhoto(photo))).blob()
      await set(`${userId}/${photoId}`, blob, store)
      urlsByKey.set(`${userId}/${photoId}`, URL.createObjectURL(blob))
    },
    getPhotoUri: (userId, photoId) => urlsByKey.get(`${userId}/${photoId}`) ?? '',
    deletePhoto: (userId, photoId) => void deleteFile(`${userId}/${photoId}`),
    deleteUserPhotos: async userId => {
      await Promise.all([...urlsByKey.keys()].filter(key => key.startsWith(userId)).map(deleteFile))
    },
  }
}
