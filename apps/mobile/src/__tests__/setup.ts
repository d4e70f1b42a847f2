// The libraries' own mocks for their native views. The app's services come from dev/fakes.
import 'react-native-gesture-handler/jestSetup'

import { configure } from '@testing-library/react-native'

jest.mock('react-native-reanimated', () =>
  jest.requireActual<object>('react-native-reanimated/mock')
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default
)
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count: number) => crypto.getRandomValues(new Uint8Array(count)),
}))

// Jest lays nothing out, so FlashList is given a phone-sized window of 120-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 120, height: 120 }),
}))

configure({ asyncUtilTimeout: 15_000 })
