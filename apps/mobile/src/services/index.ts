import type { ArtworkService } from './artwork'
import type { DatePickerService } from './date-picker'
import type { HapticsService, LinkService, SharingService } from './device'
import type { DeviceInfoService } from './device-info'
import type { HttpService, NetworkService, RealtimeService } from './http'
import type { ImageCacheService } from './image-cache'
import type { InstallationService } from './installation'
import type { LocationService } from './location'
import type { PhotoFileService, PhotoPickerService } from './photos'
import type { PushService } from './push'
import type { ScannerService } from './scanner'
import type { SplashScreenService } from './splash-screen'
import type { SecureStorage, Storage } from './storage'

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  artwork: ArtworkService
  datePicker: DatePickerService
  deviceInfo: DeviceInfoService
  haptics: HapticsService
  http: HttpService
  imageCache: ImageCacheService
  installation: InstallationService
  links: LinkService
  location: LocationService
  network: NetworkService
  photoFiles: PhotoFileService
  photoPicker: PhotoPickerService
  push: PushService
  realtime: RealtimeService
  scanner: ScannerService
  secureStorage: SecureStorage
  sharing: SharingService
  splashScreen: SplashScreenService
  storage: Storage
}
