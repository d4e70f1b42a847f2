import { setStringAsync } from 'expo-clipboard'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { SharingService } from '@/services/device'

/** Holds the files that are handed to other apps. A sign-out deletes it. */
export function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files')
}

export const sharing: SharingService = {
  copyText: async text => {
    await setStringAsync(text)
  },
  shareText: async text => {
    await Share.share({ message: text })
  },
  shareJsonFile: async (fileName, content) => {
    const file = new File(getSharedDirectory(), fileName)
    file.create({ intermediates: true, overwrite: true })
    file.write(content)
    // The file stays, because the receiving app may read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },
  deleteSharedFiles: () => {
    const directory = getSharedDirectory()
    if (directory.exists) directory.delete()
  },
}
