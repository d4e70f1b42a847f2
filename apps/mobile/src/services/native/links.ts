import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'

import type { LinkService } from '@/services/device'

export const links: LinkService = {
  openInBrowser: async url => {
    await openBrowserAsync(url)
  },
  openExternalUrl: async url => {
    await Linking.openURL(url)
  },
  openSettings: () => Linking.openSettings(),
}
