import { resizePhoto } from '../resize-photo'

const mockResize = jest.fn()

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: () => ({
        saveAsync: () => ({ uri: 'file:///resized.jpg' }),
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
