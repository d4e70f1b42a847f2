import { randomUUID } from 'node:crypto'
import { openAsBlob } from 'node:fs'

import type { Page } from '@playwright/test'

import type { Schemas } from '@/lib/api/types'

import { DEMO_IMAGE_DIRECTORY, SERVER_URL } from './environment'
import type { TestUser } from './users'

export async function uploadPhoto(
  owner: TestUser,
  petId: string,
  fileName = 'dog_golden_retriever.jpg'
) {
  const body = new FormData()
  body.append('id', randomUUID())
  body.append('file', await openAsBlob(`${DEMO_IMAGE_DIRECTORY}/${fileName}`), fileName)
  const headers = { Authorization: `Bearer ${owner.token}` }
  const response = await fetch(`${SERVER_URL}/pets/${petId}/photos`, {
    method: 'POST',
    headers,
    body,
  })
  return (await response.json()) as Schemas['PhotoResponse']
}

export async function createPet(
  owner: TestUser,
  fields: Partial<Schemas['PetCreateRequest']> = {}
) {
  const body = { id: randomUUID(), name: 'Biscuit', species: 'dog' as const, ...fields }
  return (await owner.api.POST('/pets', { body })).data!
}

export async function createPetWithCover(
  owner: TestUser,
  fields: Partial<Schemas['PetCreateRequest']> = {}
) {
  const { id } = await createPet(owner, fields)
  const body = {
    coverPhotoId: (await uploadPhoto(owner, id)).id,
    editedAt: new Date().toISOString(),
  }
  return (await owner.api.PATCH('/pets/{pet_id}', { params: { path: { pet_id: id } }, body })).data!
}

export async function openPetTab(page: Page, tabName: string, petName = 'Biscuit') {
  await page.getByRole('button', { name: petName }).click()
  await page.getByRole('tab', { name: tabName }).click()
}
