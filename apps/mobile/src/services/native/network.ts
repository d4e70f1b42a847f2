import NetInfo from '@react-native-community/netinfo'

import type { NetworkService } from '@/services/http'

export function createNetworkService(baseUrl: string): NetworkService {
  // By default NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityShouldRun: () => false,
  })
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  }
}
