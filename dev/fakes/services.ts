import type { Services } from '@/services'

import { FakeArtwork } from './artwork'
import { FakeLinks, FakeSharing } from './device'
import { InMemoryImageCache } from './image-cache'
import { InMemoryApi } from './in-memory-api'
import { FakeLocation } from './location'
import { FakeNetwork, FakeRealtime } from './network'
import { FakePhotoPicker, InMemoryPhotoFiles } from './photos'
import { FakePush } from './push'
import { FakeScanner } from './scanner'
import { InMemoryStorage } from './storage'

class FakeDatePicker {
  /** What the user picks next. Null cancels. */
  nextDate: Date | null = null

  openDialog = (): Promise<Date | null> => Promise.resolve(this.nextDate)
}

class FakeInstallation {
  isInitialized = true

  isNew = (): boolean => !this.isInitialized
  markInitialized = (): void => {
    this.isInitialized = true
  }
}

class FakeSplashScreen {
  isVisible = true

  hideSplashScreen = (): void => {
    this.isVisible = false
  }
}

/** One device and its server. Render the app twice with one instance to simulate a restart. */
export class FakeServices implements Services {
  artwork = new FakeArtwork()
  datePicker = new FakeDatePicker()
  deviceInfo = { appVersion: '1.2.3', getTimeZone: (): string => 'UTC' }
  haptics = { playEffect: (): void => undefined }
  http = new InMemoryApi()
  imageCache = new InMemoryImageCache()
  installation = new FakeInstallation()
  links = new FakeLinks()
  location = new FakeLocation()
  network = new FakeNetwork(this.http)
  photoFiles = new InMemoryPhotoFiles()
  photoPicker = new FakePhotoPicker()
  push = new FakePush()
  realtime = new FakeRealtime()
  scanner = new FakeScanner()
  secureStorage = new InMemoryStorage()
  sharing = new FakeSharing()
  splashScreen = new FakeSplashScreen()
  storage = new InMemoryStorage()
}
