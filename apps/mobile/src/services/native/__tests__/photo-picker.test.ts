import * as ImagePicker from 'expo-image-picker'

import { PermissionDeniedError } from '@/services/permissions'

import { photoPicker } from '../photo-picker'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

test('a refused camera rejects with PermissionDeniedError', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as never)

  await expect(photoPicker.pickPhotos('camera', 1)).rejects.toThrow(PermissionDeniedError)
})

test('a cancelled picker yields no photos', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.pickPhotos('library', 5)).toEqual([])
})
