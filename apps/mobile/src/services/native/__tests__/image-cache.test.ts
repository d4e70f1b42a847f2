import { Image, type ImageRef } from 'expo-image'

import { imageCache } from '../image-cache'

jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn(), loadAsync: jest.fn() } }))

const IMAGE = { uri: 'https://trotback.example/photos/1', headers: {}, cacheKey: '1-640' }
const { getCachePathAsync, loadAsync } = jest.mocked(Image)

beforeEach(() => {
  loadAsync.mockReset().mockResolvedValue({ release: jest.fn() } as unknown as ImageRef)
})

test('downloads a missing image under its cache key', async () => {
  getCachePathAsync.mockResolvedValue(null)

  await imageCache.cacheImage(IMAGE)

  expect(loadAsync).toHaveBeenCalledWith(IMAGE)
})

test('skips a cached image', async () => {
  getCachePathAsync.mockResolvedValue('/cache/1-640')

  await imageCache.cacheImage(IMAGE)

  expect(loadAsync).not.toHaveBeenCalled()
})
