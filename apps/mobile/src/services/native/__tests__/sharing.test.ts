import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { sharing } from '../sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0])
}

test('a JSON file is shared under its name and type', async () => {
  await sharing.shareJsonFile('export.json', '{}')

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/export\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  })
})

test('sharing the same name again replaces the content', async () => {
  await sharing.shareJsonFile('export.json', '{"name":"Biscuit"}')

  await sharing.shareJsonFile('export.json', '{"name":"Zoë"}')

  expect(await getLastSharedFile().text()).toBe('{"name":"Zoë"}')
})

test('deleteSharedFiles removes the shared file', async () => {
  await sharing.shareJsonFile('export.json', '{}')

  sharing.deleteSharedFiles()

  expect(getLastSharedFile().exists).toBe(false)
})
