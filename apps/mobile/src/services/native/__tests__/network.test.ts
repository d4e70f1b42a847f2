import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

import { createNetworkService } from '../network'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}))

const BASE_URL = 'https://trotback.example'
const netInfo = jest.mocked(NetInfo)

test('NetInfo sends no reachability request', () => {
  createNetworkService(BASE_URL)

  const [configuration] = netInfo.configure.mock.lastCall!
  expect(configuration.reachabilityShouldRun?.()).toBe(false)
})

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s gives isOnline=%s', (isConnected, expectedIsOnline) => {
  const states: boolean[] = []
  createNetworkService(BASE_URL).subscribe(isOnline => states.push(isOnline))
  const [emitState] = netInfo.addEventListener.mock.lastCall!

  emitState({ isConnected, isInternetReachable: false } as never)

  expect(states).toEqual([expectedIsOnline])
})

test('the state is refreshed on a return to the foreground', () => {
  createNetworkService(BASE_URL).subscribe(jest.fn())
  const [, emitAppState] = jest.mocked(AppState).addEventListener.mock.lastCall!

  emitAppState('background')
  emitAppState('active')

  expect(netInfo.refresh).toHaveBeenCalledTimes(1)
})
