import * as ImagePicker from 'expo-image-picker'

import { PermissionDeniedError } from '@/services/permissions'

import { photoPicker } from '../photo-picker'

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: () => Promise.resolve({ granted: false, canAskAgain: true }),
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

test('the selection limit stays within what Android allows', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null })

  await photoPicker.pickPhotos('library', 500)

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 100 })
  )
})

test.each([
  ['2024:03:01 09:30:00', new Date(2024, 2, 1, 9, 30).toISOString()],
  ['0000:00:00 00:00:00', undefined],
  ['1904:01:01 00:00:00', undefined],
  [undefined, undefined],
])('the EXIF time %s gives takenAt %s', async (exifTime, expected) => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg', width: 4, height: 3, exif: { DateTimeOriginal: exifTime } }],
  })

  expect(await photoPicker.pickPhotos('library', 1)).toMatchObject([{ takenAt: expected }])
})
