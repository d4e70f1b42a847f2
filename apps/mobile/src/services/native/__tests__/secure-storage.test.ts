import * as SecureStore from 'expo-secure-store'

import { secureStorage } from '../secure-storage'

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: (key: string) => Promise.resolve(values.get(key) ?? null),
    setItemAsync: jest.fn((key: string, value: string) => Promise.resolve(values.set(key, value))),
    deleteItemAsync: (key: string) => Promise.resolve(values.delete(key)),
  }
})

beforeEach(() => secureStorage.setItem('session', 'token'))

test('a stored value is read back', async () => {
  expect(await secureStorage.getItem('session')).toBe('token')
})

test('a removed value reads as null', async () => {
  await secureStorage.removeItem('session')

  expect(await secureStorage.getItem('session')).toBeNull()
})

test('a value cannot be restored onto another device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})
