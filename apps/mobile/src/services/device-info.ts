export interface DeviceInfoService {
  appVersion: string
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone: () => string | null
}
