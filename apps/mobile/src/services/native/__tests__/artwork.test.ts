import { File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { captureRef } from 'react-native-view-shot'

import { PermissionDeniedError } from '@/services/permissions'

import { artwork } from '../artwork'
import { sharing } from '../sharing'

const IMAGE_URI = new File(Paths.cache, 'capture.png').uri

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}))
jest.mock('expo-print', () => ({ printAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

beforeEach(() => {
  jest.clearAllMocks()
  const imageFile = new File(IMAGE_URI)
  imageFile.create({ intermediates: true, overwrite: true })
  imageFile.write('PNG')
  jest.mocked(getLocales).mockReturnValue([{ regionCode: 'GB' }] as never)
  jest.mocked(printAsync).mockResolvedValue()
})

test.each([IMAGE_URI, IMAGE_URI.replace('file://', '')])(
  'a capture at %s moves to a named file',
  async temporaryUri => {
    jest.mocked(captureRef).mockResolvedValue(temporaryUri)

    const file = new File(await artwork.captureView({} as never, 'Tag.png'))

    expect(file.name).toBe('Tag.png')
    expect(await file.text()).toBe('PNG')
  }
)

test('deleteSharedFiles removes a capture', async () => {
  jest.mocked(captureRef).mockResolvedValue(IMAGE_URI)
  const imageUri = await artwork.captureView({} as never, 'Tag.png')

  sharing.deleteSharedFiles()

  expect(new File(imageUri).exists).toBe(false)
})

test('an image is shared as a PNG', async () => {
  await artwork.shareImage(IMAGE_URI)

  expect(shareAsync).toHaveBeenCalledWith(IMAGE_URI, { mimeType: 'image/png', UTI: 'public.png' })
})

test('saving needs only write access', async () => {
  jest
    .mocked(requestPermissionsAsync)
    .mockImplementation(isWriteOnly => Promise.resolve({ granted: isWriteOnly } as never))

  await artwork.saveImage(IMAGE_URI)

  expect(saveToLibraryAsync).toHaveBeenCalledWith(IMAGE_URI)
})

test('a refused save rejects with PermissionDeniedError', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never)

  await expect(artwork.saveImage(IMAGE_URI)).rejects.toThrow(PermissionDeniedError)
})

test('the printed page embeds the image as base64', async () => {
  await artwork.printImage(IMAGE_URI)

  expect(jest.mocked(printAsync).mock.lastCall![0].html).toContain('"data:image/png;base64,UE5H"')
})

test.each([
  ['GB', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
])('region %s prints on paper of %o points', async (regionCode, expectedSize) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }] as never)

  await artwork.printImage(IMAGE_URI)

  expect(jest.mocked(printAsync).mock.lastCall![0]).toMatchObject(expectedSize)
})

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' })

  await expect(artwork.printImage(IMAGE_URI)).resolves.toBeUndefined()
})

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' }
  jest.mocked(printAsync).mockRejectedValue(error)

  await expect(artwork.printImage(IMAGE_URI)).rejects.toBe(error)
})
