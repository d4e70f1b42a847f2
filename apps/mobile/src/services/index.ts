import type { DatePickerService } from './date-picker'
import type { HapticsService, LinkService, SharingService } from './device'
import type { HttpService, NetworkService, RealtimeService } from './http'
import type { LocationService } from './location'
import type { PhotoFileService, PhotoPickerService } from './photos'
import type { PushService } from './push'
import type { SecureStorage, Storage } from './storage'

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  datePicker: DatePickerService
  haptics: HapticsService
  http: HttpService
  links: LinkService
  location: LocationService
  network: NetworkService
  photoFiles: PhotoFileService
  photoPicker: PhotoPickerService
  push: PushService
  realtime: RealtimeService
  secureStorage: SecureStorage
  sharing: SharingService
  storage: Storage
}
