import type { UploadOptions } from 'expo-file-system'

import type { UploadRequest } from '@/services/http'

import { uploadFile } from '../upload'

let mockOptions: UploadOptions
const mockResponse = { status: 415, body: '{"code":"unsupported_image"}' }

jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class {
    upload(_url: string, options: UploadOptions) {
      mockOptions = options
      return options.signal?.aborted
        ? Promise.reject(new Error('Aborted'))
        : Promise.resolve(mockResponse)
    }
  },
}))

function sendUpload(overrides: Partial<UploadRequest> = {}) {
  return uploadFile({
    url: 'https://trotback.example/pets/pet-1/photos',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    fileUri: 'file:///photo-1.jpg',
    fields: { id: 'photo-1' },
    onProgress: jest.fn(),
    ...overrides,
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

test('an error status resolves with its body', async () => {
  expect(await sendUpload()).toEqual(mockResponse)
})

test('an aborted upload rejects', async () => {
  const controller = new AbortController()
  controller.abort()

  await expect(sendUpload({ signal: controller.signal })).rejects.toThrow('Aborted')
})

test('progress is a fraction, reported once the total is known', async () => {
  const fractions: number[] = []
  await sendUpload({ onProgress: fraction => fractions.push(fraction) })

  mockOptions.onProgress?.({ bytesSent: 0, totalBytes: -1 })
  mockOptions.onProgress?.({ bytesSent: 50, totalBytes: 200 })

  expect(fractions).toEqual([0.25])
})
