import type { Schemas } from '@/lib/api/types'

import { buildAccount } from './account'
import { buildPlaces } from './places'

/** The rows of the in-memory API, by id. Tests fill and inspect them directly. */
export class Tables {
  account = buildAccount()
  pushTokens: string[] = []
  nearbyReports: Schemas['NearbyReportResponse'][] = []
  pets = new Map<string, Schemas['PetResponse']>()
  photos = new Map<string, Schemas['PhotoResponse']>()
  places = buildPlaces()
  publicProfiles = new Map<string, Schemas['PublicProfileResponse']>()
  finderThreads = new Map<string, Schemas['FinderThreadResponse']>()
  threads = new Map<string, Schemas['ThreadResponse']>()
  vetInfo = new Map<string, Schemas['VetInfoResponse']>()
  vetRecords = new Map<string, Schemas['VetRecordResponse']>()
}
