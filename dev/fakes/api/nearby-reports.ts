import type { Schemas } from '@/lib/api/types'

import type { Tables } from './tables'
import type { Routes } from './types'

type NearbyReport = Schemas['NearbyReportResponse']

const PAGE_SIZE = 30

export function insertNearbyReport(
  tables: Tables,
  fields: Partial<NearbyReport> = {}
): NearbyReport {
  const publicCode = String(tables.nearbyReports.length).padStart(10, 'N')
  const report: NearbyReport = {
    publicCode,
    name: 'Pepper',
    species: 'dog',
    speciesOther: null,
    breed: null,
    photoPath: null,
    distanceKm: 2.2,
    areaLabel: 'Pudsey',
    locationSource: 'device',
    lastSeenAt: new Date().toISOString(),
    isOwnPet: false,
    ...fields,
  }
  tables.nearbyReports.push(report)
  return report
}

export function createNearbyReportRoutes(tables: Tables): Routes {
  return {
    '/lost': {
      get: ({ query }) => {
        const startIndex = Number(query.cursor ?? 0)
        const endIndex = startIndex + PAGE_SIZE
        return {
          items: tables.nearbyReports.slice(startIndex, endIndex),
          nextCursor: endIndex < tables.nearbyReports.length ? String(endIndex) : null,
        }
      },
    },
  }
}
