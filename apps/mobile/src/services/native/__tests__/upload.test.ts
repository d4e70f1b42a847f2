import type { UploadOptions } from 'expo-file-system'

import { uploadFile } from '../upload'

let mockOptions: UploadOptions

jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class {
    upload(_url: string, options: UploadOptions) {
      mockOptions = options
      return Promise.resolve({ status: 201, body: '{}' })
    }
  },
}))

function sendUpload(onProgress: (fraction: number) => void = jest.fn()) {
  return uploadFile({
    url: 'https://trotback.example/pets/pet-1/photos',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    fileUri: 'file:///photo-1.jpg',
    fields: { id: 'photo-1' },
    onProgress,
  })
}

test('the file and fields are sent as authorized multipart data', async () => {
  await sendUpload()

  expect(mockOptions).toMatchObject({
    uploadType: 1,
    fieldName: 'file',
    parameters: { id: 'photo-1' },
    headers: { Authorization: 'Bearer token' },
  })
})

test('progress is a fraction, reported once the total is known', async () => {
  const fractions: number[] = []
  await sendUpload(fraction => fractions.push(fraction))

  mockOptions.onProgress?.({ bytesSent: 0, totalBytes: -1 })
  mockOptions.onProgress?.({ bytesSent: 50, totalBytes: 200 })

  expect(fractions).toEqual([0.25])
})
