export const queryKeys = {
  account: ['account'],
  pets: ['pets'],
  allPetData: ['pet'],
  /** The prefix of everything that is cached for one pet. */
  petData: (petId: string) => ['pet', petId],
  photos: (petId: string) => ['pet', petId, 'photos'],
  vetInfo: (petId: string) => ['pet', petId, 'vet-info'],
  vetRecords: (petId: string) => ['pet', petId, 'vet-records'],
  /** The prefix of the inbox and every thread. */
  messaging: ['messaging'],
  inbox: ['messaging', 'inbox'],
  thread: (threadId: string) => ['messaging', 'thread', threadId],
  nearbyReports: (filter: object) => ['nearby-reports', filter],
  publicProfile: (code: string) => ['public-profile', code],
  savedThreads: ['saved-threads'],
  cameraPermission: ['camera-permission'],
  searchArea: ['search-area'],
  placeSuggestions: (text: string) => ['place-suggestions', text],
  finderThread: (threadToken: string) => ['messaging', 'finder-thread', threadToken],
  pushPermission: ['push-permission'],
  pushRegistration: ['push-registration'],
  timeZoneSync: ['time-zone-sync'],
} as const

/** Queries whose key starts with one of these stay readable offline and after a restart. */
export const PERSISTED_KEY_ROOTS: readonly unknown[] = [
  'account',
  'pets',
  'pet',
  'messaging',
  'search-area',
]
