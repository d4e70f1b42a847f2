import Constants from 'expo-constants'
import { getCalendars } from 'expo-localization'

import type { DeviceInfoService } from '@/services/device-info'

export const deviceInfo: DeviceInfoService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getTimeZone: () => getCalendars()[0].timeZone,
}
