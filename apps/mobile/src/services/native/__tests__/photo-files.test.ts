import { photoFiles } from '../photo-files'

const PHOTO = { uri: 'file:///picked.jpg', width: 4, height: 3 }
const mockDisk = { uris: new Set<string>(), isFull: false }

jest.mock('../resize-photo', () => ({ resizePhoto: () => 'file:///cache/resized.jpg' }))
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}))
jest.mock('expo-file-system', () => {
  class FakePath {
    uri: string

    constructor(...parts: (string | FakePath)[]) {
      this.uri = parts.map(part => (typeof part === 'string' ? part : part.uri)).join('/')
    }

    get exists() {
      return [...mockDisk.uris].some(uri => uri.startsWith(this.uri))
    }

    create() {}

    move(destination: FakePath) {
      if (mockDisk.isFull) throw new Error('No space left on device')
      mockDisk.uris.add(destination.uri)
    }

    delete() {
      if (!this.exists) throw new Error(`No file at uri=${this.uri}`)
      for (const uri of mockDisk.uris) if (uri.startsWith(this.uri)) mockDisk.uris.delete(uri)
    }
  }
  return {
    Directory: FakePath,
    File: FakePath,
    Paths: { cache: 'file:///cache', document: 'file:///documents' },
  }
})

beforeEach(() => {
  mockDisk.uris.clear()
  mockDisk.isFull = false
})

test('a photo is stored in the document directory, under its id', async () => {
  await photoFiles.storePhoto('user-1', 'photo-1', PHOTO)

  expect([...mockDisk.uris]).toEqual(['file:///documents/pending-photos-v1/user-1/photo-1.image'])
})

test('a full disk rejects with writeFailed', async () => {
  mockDisk.isFull = true

  await expect(photoFiles.storePhoto('user-1', 'photo-1', PHOTO)).rejects.toMatchObject({
    reason: 'writeFailed',
  })
})

test('deleting a missing photo succeeds', () => {
  expect(() => photoFiles.deletePhoto('user-1', 'photo-1')).not.toThrow()
})

test('deleting one user’s photos keeps another’s', async () => {
  await photoFiles.storePhoto('user-1', 'photo-1', PHOTO)
  await photoFiles.storePhoto('user-2', 'photo-2', PHOTO)

  await photoFiles.deleteUserPhotos('user-1')

  expect([...mockDisk.uris]).toEqual([photoFiles.getPhotoUri('user-2', 'photo-2')])
})

test('deleting a user’s photos also deletes the picker’s copies', async () => {
  mockDisk.uris.add('file:///cache/ImagePicker/original.heic')

  await photoFiles.deleteUserPhotos('user-1')

  expect([...mockDisk.uris]).toEqual([])
})
