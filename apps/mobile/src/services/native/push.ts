import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { notificationText } from '@/i18n/notifications'
import type { PushService } from '@/services/push'

import { getPermissionStatus } from './permissions'

/** Android shows neither its permission prompt nor a push until the channels exist. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  for (const [channelId, name] of Object.entries(notificationText.channelNames)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  })

  return {
    getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createAndroidChannels()
      return getPermissionStatus(await Notifications.requestPermissionsAsync())
    },
    getPushToken: async () => {
      await createAndroidChannels()
      return (await Notifications.getExpoPushTokenAsync()).data
    },
    subscribeToTaps: listener => {
      let previousIdentifier: string | undefined
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return
        Notifications.clearLastNotificationResponse()
        const { identifier, content } = response.notification.request
        // The tap that launched the app can arrive both as the last response and as an event.
        if (identifier !== previousIdentifier) listener(content.data)
        previousIdentifier = identifier
      }
      handleResponse(Notifications.getLastNotificationResponse())
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
      return () => subscription.remove()
    },
  }
}
