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
  subscribeToIncomingUrls: listener => {
    void Linking.getInitialURL().then(url => url && listener(url))
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
