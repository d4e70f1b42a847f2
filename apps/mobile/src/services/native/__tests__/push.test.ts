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

function buildResponse(identifier: string, data: object) {
  return { notification: { request: { identifier, content: { data } } } } as never
}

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
  notifications.getLastNotificationResponse.mockReturnValue(buildResponse('push-1', data))
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null)
  })
  const taps: unknown[] = []

  createPushService().subscribeToTaps(tap => taps.push(tap))
  createPushService().subscribeToTaps(tap => taps.push(tap))

  expect(taps).toEqual([data])
})

test('a tap that is reported twice is delivered once', () => {
  const launchResponse = buildResponse('push-1', { type: 'message' })
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse)
  const taps: unknown[] = []
  createPushService().subscribeToTaps(tap => taps.push(tap))
  const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall!

  emitResponse(launchResponse)
  emitResponse(buildResponse('push-2', { type: 'pet' }))

  expect(taps).toEqual([{ type: 'message' }, { type: 'pet' }])
})
