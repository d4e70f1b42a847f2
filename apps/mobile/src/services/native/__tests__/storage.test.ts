import { storage } from '../storage'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock')
)

test('listEntries returns only the entries under the prefix', async () => {
  await storage.setEntries([
    ['v1:user-1:pets', 'first'],
    ['v1:user-2:pets', 'second'],
  ])

  expect(await storage.listEntries('v1:user-1:')).toEqual([['v1:user-1:pets', 'first']])
})
