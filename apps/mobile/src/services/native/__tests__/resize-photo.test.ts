import { resizePhoto } from '../resize-photo'

const mockResize = jest.fn()
const mockSave = jest.fn(() => Promise.resolve({ uri: 'file:///resized.jpg' }))

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: () => ({
        saveAsync: mockSave,
        release: jest.fn(),
      }),
    }),
  },
}))

beforeEach(() => mockResize.mockClear())

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('a photo of %d x %d is resized by %j', async (width, height, expectedCalls) => {
  await resizePhoto({ uri: 'file:///picked.heic', width, height })

  expect(mockResize.mock.calls).toEqual(expectedCalls)
})

test.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('%s is saved as %s', async (mimeType, expectedFormat) => {
  await resizePhoto({ uri: 'file:///picked', width: 4, height: 3, mimeType })

  expect(mockSave).toHaveBeenLastCalledWith(expect.objectContaining({ format: expectedFormat }))
})

test('a GIF is refused', async () => {
  const photo = { uri: 'file:///picked.gif', width: 4, height: 3, mimeType: 'image/gif' }

  await expect(resizePhoto(photo)).rejects.toMatchObject({ reason: 'unsupportedFormat' })
})

test('a native failure rejects with resizeFailed', async () => {
  mockSave.mockRejectedValueOnce(new Error('Cannot encode the image'))
  const photo = { uri: 'file:///picked.jpg', width: 4, height: 3, mimeType: 'image/jpeg' }

  await expect(resizePhoto(photo)).rejects.toMatchObject({ reason: 'resizeFailed' })
})
