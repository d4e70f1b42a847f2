import type { Pet, Schemas } from '@/lib/api/types'
import { applyEdit, NEVER_EDITED } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import { petHandlers, type PetOperation } from '@/lib/outbox/pet-operations'
import { removeRow, updateRow } from '@/lib/rows'

import { PUBLIC_FIELDS } from './public-fields'

/** Only the server creates tags, so a pet without one is still queued. */
export function isPetConfirmed(pet: Pet): boolean {
  return pet.tag !== null
}

export function isPetOperation(operation: Operation): operation is PetOperation {
  return operation.type in petHandlers
}

export function buildUnconfirmedPet(body: Required<Schemas['PetCreateRequest']>): Pet {
  return {
    ...body,
    coverPhotoId: null,
    status: 'home',
    tag: null,
    lostReport: null,
    createdAt: NEVER_EDITED,
    updatedAt: NEVER_EDITED,
  }
}

export function applyPetEdit(pet: Pet, body: Schemas['PetUpdateRequest']): Pet {
  const { publicFieldChanges = {}, ...edit } = body
  const publicFields = PUBLIC_FIELDS.filter(
    field => publicFieldChanges[field] ?? pet.publicFields.includes(field)
  )
  return applyEdit({ ...pet, publicFields }, edit)
}

function applyPetOperation(pets: Pet[], operation: PetOperation): Pet[] {
  switch (operation.type) {
    case 'createPet':
      // A refetch can return the pet before a lost response has been retried.
      return pets.some(({ id }) => id === operation.petId)
        ? pets
        : [...pets, buildUnconfirmedPet(operation.body)]
    case 'updatePet':
      return updateRow(pets, operation.petId, pet => applyPetEdit(pet, operation.body))
    case 'deletePet':
      return removeRow(pets, operation.petId)
  }
}

export function applyPetOperations(pets: Pet[], operations: PetOperation[]): Pet[] {
  return operations.reduce(applyPetOperation, pets)
}
