export interface InstallationService {
  /** True from the app's installation until `markInitialized`. An upgrade does not reset it. */
  isNew: () => boolean
  markInitialized: () => void
}
