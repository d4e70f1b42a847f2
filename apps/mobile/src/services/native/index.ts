import type { Services } from '@/services'

import { getApiBaseUrl } from './api-base-url'
import { artwork } from './artwork'
import { datePicker } from './date-picker'
import { deviceInfo } from './device-info'
import { haptics } from './haptics'
import { sendRequest } from './http'
import { imageCache } from './image-cache'
import { installation } from './installation'
import { links } from './links'
import { location } from './location'
import { createNetworkService } from './network'
import { photoFiles } from './photo-files'
import { photoPicker } from './photo-picker'
import { createPushService } from './push'
import { createRealtimeService } from './realtime'
import { scanner } from './scanner'
import { secureStorage } from './secure-storage'
import { sharing } from './sharing'
import { createSplashScreenService } from './splash-screen'
import { storage } from './storage'
import { uploadFile } from './upload'

export function createNativeServices(): Services {
  const baseUrl = getApiBaseUrl()
  return {
    artwork,
    datePicker,
    deviceInfo,
    haptics,
    http: { baseUrl, sendRequest, uploadFile },
    imageCache,
    installation,
    links,
    location,
    network: createNetworkService(baseUrl),
    photoFiles,
    photoPicker,
    push: createPushService(),
    realtime: createRealtimeService(baseUrl),
    scanner,
    secureStorage,
    sharing,
    splashScreen: createSplashScreenService(),
    storage,
  }
}
