import Constants from 'expo-constants'

import { getApiBaseUrl } from '../api-base-url'

jest.mock('expo-constants', () => ({ expoConfig: {} }))

beforeEach(() => {
  Constants.expoConfig!.hostUri = '192.0.2.7:8081'
  delete process.env.EXPO_PUBLIC_API_URL
  delete process.env.EXPO_PUBLIC_DEV_API_PORT
})

test('the configured URL is used without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://trotback.example/'

  expect(getApiBaseUrl()).toBe('https://trotback.example')
})

test('development uses Metro’s host', () => {
  expect(getApiBaseUrl()).toBe('http://192.0.2.7:8000')
})

test('development uses the configured port', () => {
  process.env.EXPO_PUBLIC_DEV_API_PORT = '9000'

  expect(getApiBaseUrl()).toBe('http://192.0.2.7:9000')
})

test('a release build without a URL names the missing variable', () => {
  Constants.expoConfig!.hostUri = undefined

  expect(getApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL')
})
