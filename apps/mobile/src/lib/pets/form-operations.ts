import type { Pet, Schemas } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { createEditTimestamp, hasChanges, pickChangedFields } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'

import { applyPetEdit, buildUnconfirmedPet } from './apply-operations'
import { buildFormValues, parseEstimateMonths, type PetFormValues } from './form-values'
import { hidesPublicDetails, PUBLIC_FIELDS } from './public-fields'

type AgeFields = Pick<Pet, 'birthDate' | 'ageEstimateMonths' | 'ageEstimatedOn'>
type ProfileFields = Omit<
  Required<Schemas['PetCreateRequest']>,
  'id' | 'publicFields' | keyof AgeFields
>
type PetChanges = Omit<Schemas['PetUpdateRequest'], 'editedAt'>

function buildProfileFields(values: PetFormValues): ProfileFields {
  return {
    name: values.name,
    species: values.species,
    speciesOther: (values.species === 'other' && values.speciesOther) || null,
    breed: values.breed || null,
    sex: values.sex,
    colour: values.colour || null,
    temperamentTags: values.temperamentTags,
    temperamentNote: values.temperamentNote || null,
    medicalAlertPublic: values.medicalAlertPublic || null,
    microchipNumber: values.microchipNumber || null,
  }
}

function buildAgeFields(values: PetFormValues): AgeFields {
  const ageEstimateMonths = values.ageMode === 'estimate' ? parseEstimateMonths(values) : null
  return {
    birthDate: values.ageMode === 'birthDate' ? values.birthDate : null,
    ageEstimateMonths,
    ageEstimatedOn: ageEstimateMonths === null ? null : getToday(),
  }
}

function buildVisibility({ publicFields }: PetFormValues): Record<string, boolean> {
  return Object.fromEntries(PUBLIC_FIELDS.map(field => [field, publicFields.includes(field)]))
}

function isAgeChanged(previous: PetFormValues, next: PetFormValues): boolean {
  const nextAge = buildAgeFields(next)
  const isEmpty = nextAge.birthDate === null && nextAge.ageEstimateMonths === null
  // Selecting the other age mode and leaving it empty must not erase the stored age.
  if (isEmpty && previous.ageMode !== next.ageMode) return false
  return hasChanges(pickChangedFields(buildAgeFields(previous), nextAge))
}

function collectChanges(previous: PetFormValues, next: PetFormValues): PetChanges {
  const visibilityChanges = pickChangedFields(buildVisibility(previous), buildVisibility(next))
  return {
    ...pickChangedFields(buildProfileFields(previous), buildProfileFields(next)),
    // The age fields only make sense together, so a change to one sends all three.
    ...(isAgeChanged(previous, next) && buildAgeFields(next)),
    ...(hasChanges(visibilityChanges) && {
      publicFieldChanges: visibilityChanges as Record<string, boolean>,
    }),
  }
}

export function buildPetUpdate(pet: Pet, changes: PetChanges): Operation {
  const body = { ...changes, editedAt: createEditTimestamp(pet) }
  return {
    type: 'updatePet',
    petId: pet.id,
    body,
    hidesPublicDetails: hidesPublicDetails(pet, applyPetEdit(pet, body)),
  }
}

/** The cover is an edit of its own, so that the other changes do not wait for the upload. */
function buildCoverOperations(pet: Pet, cover: PetFormValues['cover']): Operation[] {
  const coverPhotoId = cover?.photoId ?? null
  if (coverPhotoId === pet.coverPhotoId) return []
  const update = buildPetUpdate(pet, { coverPhotoId })
  if (!cover?.pickedPhoto) return [update]
  return [
    {
      type: 'uploadPhoto',
      petId: pet.id,
      photoId: cover.photoId,
      photoType: 'gallery',
      takenAt: cover.pickedPhoto.takenAt,
    },
    update,
  ]
}

/** `pet` is the pet as it was when the form opened, or undefined for a new pet. */
export function buildSaveOperations(
  petId: string,
  pet: Pet | undefined,
  values: PetFormValues
): Operation[] {
  if (!pet) {
    const { publicFields, cover } = values
    const body = {
      id: petId,
      ...buildProfileFields(values),
      ...buildAgeFields(values),
      publicFields,
    }
    return [
      { type: 'createPet', petId, body },
      ...buildCoverOperations(buildUnconfirmedPet(body), cover),
    ]
  }
  const changes = collectChanges(buildFormValues(pet), values)
  const updates = hasChanges(changes) ? [buildPetUpdate(pet, changes)] : []
  return [...updates, ...buildCoverOperations(pet, values.cover)]
}
