import { parseISO } from 'date-fns/parseISO'
import * as ImagePicker from 'expo-image-picker'

import { PermissionDeniedError } from '@/services/permissions'
import type { PhotoPickerService, PickedPhoto } from '@/services/photos'

import { requestMissingPermission } from './permissions'

// Android's picker throws for a limit above MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_COUNT = 100

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const status = await requestMissingPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync
  )
  if (status !== 'granted') throw new PermissionDeniedError('camera')
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images', exif: true })
}

/** The system picker runs outside the app, so it needs no permission. */
function launchLibrary(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
    orderedSelection: true,
    exif: true,
  })
}

/** Parses local time such as "2024:03:01 09:30:00". A camera without a clock writes zeros. */
function parseExifTime(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined
  const date = parseISO(value.replace(/^(\d{4}):(\d{2}):/, '$1-$2-'))
  return date.getTime() > 0 && date.getTime() <= Date.now() ? date.toISOString() : undefined
}

function buildPickedPhoto(asset: ImagePicker.ImagePickerAsset): PickedPhoto {
  const { uri, width, height, mimeType, exif } = asset
  return { uri, width, height, mimeType, takenAt: parseExifTime(exif?.DateTimeOriginal) }
}

export const photoPicker: PhotoPickerService = {
  pickPhotos: async (origin, maxCount) => {
    const { assets } = await (origin === 'camera' ? launchCamera() : launchLibrary(maxCount))
    return (assets ?? []).map(buildPickedPhoto)
  },
}
