import type { Services } from '@/services'
import { deviceInfo } from '@/services/native/device-info'
import { sendRequest } from '@/services/native/http'
import { photoPicker } from '@/services/native/photo-picker'
import { createRealtimeService } from '@/services/native/realtime'

import { artwork } from './artwork'
import { datePicker } from './date-picker'
import { links, network, sharing } from './device'
import { location } from './location'
import { createPhotoFileService } from './photo-files'
import { requirePhotoPermission } from './photo-permission'
import { push } from './push'
import { scanner } from './scanner'
import { secureStorage, storage } from './storage'
import { uploadFile } from './upload'

/** Reuses the native adapters whose libraries also run in a browser. */
export async function createBrowserServices(): Promise<Services> {
  // The preview listens on the port after the server's.
  const baseUrl = `http://${window.location.hostname}:${Number(window.location.port) - 1}`
  return {
    artwork,
    datePicker,
    deviceInfo,
    haptics: { playEffect: () => undefined },
    http: { baseUrl, sendRequest, uploadFile },
    imageCache: { cacheImage: () => Promise.resolve() },
    installation: { isNew: () => false, markInitialized: () => undefined },
    links,
    location,
    network,
    photoFiles: await createPhotoFileService(),
    photoPicker: { pickPhotos: requirePhotoPermission(photoPicker.pickPhotos) },
    push,
    realtime: createRealtimeService(baseUrl),
    scanner,
    secureStorage,
    sharing,
    splashScreen: { hideSplashScreen: () => undefined },
    storage,
  }
}
