import { randomUUID } from 'node:crypto'

import type { Schemas } from '@/lib/api/types'

import type { TestUser } from './users'

export async function createLostReport(
  owner: TestUser,
  petId: string,
  fields: Partial<Schemas['LostReportCreateRequest']> = {}
) {
  const body = { id: randomUUID(), lat: 53.8194, lng: -1.5804, radiusKm: 10 as const, ...fields }
  const params = { path: { pet_id: petId } }
  return (await owner.api.POST('/pets/{pet_id}/lost-reports', { params, body })).data!
}
