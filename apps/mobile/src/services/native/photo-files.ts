import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'

import { PhotoFileError, type PhotoFileService } from '@/services/photos'

import { resizePhoto } from './resize-photo'

// Paths are derived on each use, because iOS moves the app's container on upgrade.
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'pending-photos-v1', userId)
}

function getPhotoFile(userId: string, photoId: string): File {
  // JPEG or PNG: the image view and the server both detect the format from the content.
  return new File(getUserDirectory(userId), `${photoId}.image`)
}

export const photoFiles: PhotoFileService = {
  storePhoto: async (userId, photoId, photo) => {
    const resizedFile = new File(await resizePhoto(photo))
    try {
      getUserDirectory(userId).create({ intermediates: true, idempotent: true })
      await resizedFile.move(getPhotoFile(userId, photoId), { overwrite: true })
    } catch (cause) {
      throw new PhotoFileError('writeFailed', { cause })
    }
  },
  getPhotoUri: (userId, photoId) => getPhotoFile(userId, photoId).uri,
  deletePhoto: (userId, photoId) => {
    const file = getPhotoFile(userId, photoId)
    if (file.exists) file.delete()
  },
  deleteUserPhotos: async userId => {
    // expo-image-picker copies each picked photo here, with its metadata.
    const pickerDirectory = new Directory(Paths.cache, 'ImagePicker')
    for (const directory of [getUserDirectory(userId), pickerDirectory]) {
      if (directory.exists) directory.delete()
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
  },
}
