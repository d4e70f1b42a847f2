import { addDays } from 'date-fns/addDays'

import type { Schemas } from '@/lib/api/types'

import { insertPet } from './pets'
import type { Tables } from './tables'
import { getRow, RowNotFoundError, type Routes } from './types'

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

export function createLostReportRoutes({ pets }: Tables): Routes {
  function getReport(id: string): LostReport {
    const report = [...pets.values()].find(pet => pet.lostReport?.id === id)?.lostReport
    if (!report) throw new RowNotFoundError(`No lost report with id=${id}`)
    return report
  }

  return {
    '/pets/{pet_id}/lost-reports': {
      post: ({ path, body }) => {
        const lostReport = buildLostReport(body)
        Object.assign(getRow(pets, path.pet_id), { status: 'lost', lostReport })
        return lostReport
      },
    },
    '/pets/{pet_id}/found': {
      post: ({ path }) =>
        Object.assign(getRow(pets, path.pet_id), { status: 'home', lostReport: null }),
    },
    '/lost-reports/{report_id}': {
      patch: ({ path, body }) => Object.assign(getReport(path.report_id), body),
    },
    '/lost-reports/{report_id}/renew': {
      post: ({ path }) => {
        const { status, closedAt, expiresAt } = buildLostReport()
        return Object.assign(getReport(path.report_id), { status, closedAt, expiresAt })
      },
    },
  }
}
