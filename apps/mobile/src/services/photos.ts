export type PhotoOrigin = 'camera' | 'library'

export interface PickedPhoto {
  uri: string
  width: number
  height: number
  mimeType?: string
  /** ISO 8601. */
  takenAt?: string
}

/** A picked photo cannot be prepared for upload. */
export class PhotoFileError extends Error {
  constructor(
    readonly reason: 'unsupportedFormat' | 'resizeFailed' | 'writeFailed',
    options?: ErrorOptions
  ) {
    super(`Cannot store the photo: reason=${reason}`, options)
  }
}

export interface PhotoPickerService {
  /** Resolves to [] if the user cancels. Rejects with PermissionDeniedError. */
  pickPhotos: (origin: PhotoOrigin, maxCount: number) => Promise<PickedPhoto[]>
}

/** Holds each photo from the moment it is queued until the server confirms it. */
export interface PhotoFileService {
  /** Stores a resized copy where the system does not purge it. Rejects with PhotoFileError. */
  storePhoto: (userId: string, photoId: string, photo: PickedPhoto) => Promise<void>
  getPhotoUri: (userId: string, photoId: string) => string
  deletePhoto: (userId: string, photoId: string) => void
  /** Deletes the user's stored photos and the cache of downloaded images. */
  deleteUserPhotos: (userId: string) => Promise<void>
}
