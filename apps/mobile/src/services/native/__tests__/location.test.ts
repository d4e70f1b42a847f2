import { getLocales } from 'expo-localization'
import * as Location from 'expo-location'

import { location } from '../location'

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }))
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}))

const nativeLocation = jest.mocked(Location)
const position = { coords: { latitude: 53.82, longitude: -1.58 } } as Location.LocationObject

afterEach(() => jest.resetAllMocks())

test('a granted permission is not requested again', async () => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true } as never)

  expect(await location.requestPermission()).toBe('granted')
  expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
})

test('a permanent refusal is denied', async () => {
  const response = { granted: false, canAskAgain: false }
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response as never)
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(response as never)

  expect(await location.requestPermission()).toBe('denied')
})

test('a recent position is returned without waiting for a new one', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(position)
  nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined))

  expect(await location.getCurrentCoordinates()).toEqual({ lat: 53.82, lng: -1.58 })
})

test('a new position is requested if there is no recent one', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue(null)
  nativeLocation.getCurrentPositionAsync.mockResolvedValue(position)

  expect(await location.getCurrentCoordinates()).toEqual({ lat: 53.82, lng: -1.58 })
})

test.each([
  ['GB', 'GB'],
  ['419', undefined],
  [null, undefined],
])('region %s has the country code %s', (regionCode, expectedCode) => {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }] as never)

  expect(location.getCountryCode()).toBe(expectedCode)
})
