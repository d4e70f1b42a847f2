import { addDays } from 'date-fns/addDays'

import type { Schemas } from '@/lib/api/types'

import { insertPet } from './pets'
import type { Tables } from './tables'

type LostReport = Schemas['LostReportResponse']
type Pet = Schemas['PetResponse']

export function buildLostReport(fields: Partial<LostReport> = {}): LostReport {
  return {
    id: crypto.randomUUID(),
    status: 'open',
    publicCode: 'R4P8T2VN6D',
    url: 'https://trotback.example/t/R4P8T2VN6D',
    lastSeenAt: new Date().toISOString(),
    lat: 53.8194,
    lng: -1.5804,
    publicLat: 53.82,
    publicLng: -1.58,
    locationSource: 'device',
    areaLabel: 'Headingley',
    radiusKm: 10,
    description: null,
    openedAt: new Date().toISOString(),
    closedAt: null,
    expiresAt: addDays(new Date(), 60).toISOString(),
    alertedCount: 0,
    scanCount: 0,
    sightingCount: 0,
    ...fields,
  }
}

export function insertLostPet(
  tables: Tables,
  petFields: Partial<Pet> = {},
  reportFields: Partial<LostReport> = {}
): Pet {
  return insertPet(tables, {
    status: 'lost',
    lostReport: buildLostReport(reportFields),
    ...petFields,
  })
}
