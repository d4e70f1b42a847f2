import { randomUUID } from 'node:crypto'

import type { Schemas } from '@/lib/api/types'

import type { TestUser } from './users'

export async function createVetRecord(
  owner: TestUser,
  petId: string,
  fields: Partial<Schemas['VetRecordCreateRequest']> = {}
) {
  const response = await owner.api.POST('/pets/{pet_id}/vet-records', {
    params: { path: { pet_id: petId } },
    body: { id: randomUUID(), type: 'vaccination', title: 'Rabies', date: '2024-03-01', ...fields },
  })
  return response.data!
}

export async function listVetRecords(owner: TestUser, petId: string) {
  const params = { path: { pet_id: petId } }
  return (await owner.api.GET('/pets/{pet_id}/vet-records', { params })).data!.items
}
