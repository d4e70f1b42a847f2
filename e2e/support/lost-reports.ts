import { randomUUID } from 'node:crypto'

import type { Schemas } from '@/lib/api/types'

import type { TestUser } from './users'

// Outside the demo area, whose Lost Nearby list the screenshots show.
const HARROGATE = { lat: 53.9921, lng: -1.5418 }

export async function createLostReport(
  owner: TestUser,
  petId: string,
  fields: Partial<Schemas['LostReportCreateRequest']> = {}
) {
  const body = { id: randomUUID(), ...HARROGATE, radiusKm: 10 as const, ...fields }
  const params = { path: { pet_id: petId } }
  return (await owner.api.POST('/pets/{pet_id}/lost-reports', { params, body })).data!
}
