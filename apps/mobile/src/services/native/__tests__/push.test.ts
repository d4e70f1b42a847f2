import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createPushService } from '../push'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}))

const notifications = jest.mocked(Notifications)

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (response, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue(response as never)

  expect(await createPushService().getPermission()).toBe(expectedStatus)
})

test('Android’s channels exist before the permission prompt', async () => {
  let channelIds: string[] = []
  notifications.requestPermissionsAsync.mockImplementation(() => {
    channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)
    return Promise.resolve({ granted: true } as never)
  })

  await createPushService().requestPermission()

  expect(channelIds).toEqual(
    Platform.OS === 'android' ? ['messages', 'lost-alerts', 'reminders'] : []
  )
})

test('the tap that launched the app is delivered once', () => {
  const data = { type: 'message' }
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  } as never)
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null)
  })
  const taps: unknown[] = []

  createPushService().subscribeToTaps(tap => taps.push(tap))
  createPushService().subscribeToTaps(tap => taps.push(tap))

  expect(taps).toEqual([data])
})
