import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import type { NetworkService } from '@/services/http'

export function createNetworkService(baseUrl: string): NetworkService {
  // By default NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityShouldRun: () => false,
  })
  return {
    subscribe: listener => {
      const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false))
      // iOS reports no network change to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', state => {
        if (state === 'active') void NetInfo.refresh()
      })
      return () => {
        unsubscribe()
        appStateSubscription.remove()
      }
    },
  }
}
