import * as ImagePicker from 'expo-image-picker'

import { PermissionDeniedError } from '@/services/permissions'
import type { PhotoPickerService } from '@/services/photos'

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) throw new PermissionDeniedError('camera')
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
}

/** The system picker runs outside the app, so it needs no permission. */
function launchLibrary(maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  })
}

export const photoPicker: PhotoPickerService = {
  pickPhotos: async (origin, maxCount) => {
    const { assets } = await (origin === 'camera' ? launchCamera() : launchLibrary(maxCount))
    return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }))
  },
}
