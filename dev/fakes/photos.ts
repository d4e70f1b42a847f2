import { PermissionDeniedError } from '@/services/permissions'
import type {
  PhotoFileError,
  PhotoFileService,
  PhotoOrigin,
  PhotoPickerService,
  PickedPhoto,
} from '@/services/photos'

export class FakePhotoPicker implements PhotoPickerService {
  isDenied = false
  photos: PickedPhoto[] = [{ uri: 'file:///picked.jpg', width: 4000, height: 3000 }]

  pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<PickedPhoto[]> {
    if (this.isDenied) return Promise.reject(new PermissionDeniedError(origin))
    return Promise.resolve(this.photos.slice(0, maxCount))
  }
}

export class InMemoryPhotoFiles implements PhotoFileService {
  readonly uris = new Set<string>()
  /** The error for each picked URI that cannot be stored. */
  readonly errorsByUri = new Map<string, PhotoFileError>()

  storePhoto(userId: string, photoId: string, photo: PickedPhoto): Promise<void> {
    const error = this.errorsByUri.get(photo.uri)
    if (error) return Promise.reject(error)
    this.uris.add(this.getPhotoUri(userId, photoId))
    return Promise.resolve()
  }

  getPhotoUri(userId: string, photoId: string): string {
    return `file:///${userId}/${photoId}.jpg`
  }

  deletePhoto(userId: string, photoId: string): void {
    this.uris.delete(this.getPhotoUri(userId, photoId))
  }

  deleteUserPhotos(userId: string): Promise<void> {
    for (const uri of this.uris) {
      if (uri.startsWith(`file:///${userId}/`)) this.uris.delete(uri)
    }
    return Promise.resolve()
  }
}
