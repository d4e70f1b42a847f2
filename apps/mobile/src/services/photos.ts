export type PhotoOrigin = 'camera' | 'library'

export interface PickedPhoto {
  uri: string
  width: number
  height: number
}

export interface PhotoPickerService {
  /** Resolves to [] if the user cancels. Rejects with PermissionDeniedError. */
  pickPhotos: (origin: PhotoOrigin, maxCount: number) => Promise<PickedPhoto[]>
}

/** Holds each photo from the moment it is queued until the server confirms it. */
export interface PhotoFileService {
  /** Stores `photo` as a resized JPEG where the system does not purge it. */
  storePhoto: (userId: string, photoId: string, photo: PickedPhoto) => Promise<void>
  getPhotoUri: (userId: string, photoId: string) => string
  deletePhoto: (userId: string, photoId: string) => void
  /** Deletes the user's stored photos and the cache of downloaded images. */
  deleteUserPhotos: (userId: string) => Promise<void>
}
