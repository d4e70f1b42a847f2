import { setStringAsync } from 'expo-clipboard'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { SharingService } from '@/services/device'

export const sharing: SharingService = {
  copyText: async text => {
    await setStringAsync(text)
  },
  shareText: async text => {
    await Share.share({ message: text })
  },
  shareJsonFile: async (fileName, content) => {
    const file = new File(Paths.cache, fileName)
    file.create({ overwrite: true })
    file.write(content)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },
}
