import { installation } from '../installation'

jest.mock('expo-file-system', () => {
  const filePaths = new Set<string>()
  return {
    Paths: { document: 'documents' },
    File: jest.fn((...segments: string[]) => ({
      exists: filePaths.has(segments.join('/')),
      create: () => filePaths.add(segments.join('/')),
    })),
  }
})

test('an installation is new until it is marked as initialized', () => {
  expect(installation.isNew()).toBe(true)

  installation.markInitialized()

  expect(installation.isNew()).toBe(false)
})
