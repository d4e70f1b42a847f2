import type { Schemas } from '@/lib/api/types'
import { applyPetEdit } from '@/lib/pets/apply-operations'
import { DEFAULT_PUBLIC_FIELDS } from '@/lib/pets/public-fields'

import type { Tables } from './tables'
import { getRow, type Routes } from './types'

type Pet = Schemas['PetResponse']

function buildTag(code: string): Pet['tag'] {
  return { code, url: `https://trotback.example/t/${code}` }
}

export function buildPet(fields: Partial<Pet> = {}): Pet {
  return {
    id: crypto.randomUUID(),
    name: 'Biscuit',
    species: 'dog',
    speciesOther: null,
    breed: null,
    temperamentTags: [],
    temperamentNote: null,
    birthDate: null,
    ageEstimateMonths: null,
    ageEstimatedOn: null,
    sex: 'unknown',
    colour: null,
    microchipNumber: null,
    medicalAlertPublic: null,
    publicFields: DEFAULT_PUBLIC_FIELDS,
    coverPhotoId: null,
    status: 'home',
    tag: buildTag('7K3MQ9XW2B'),
    lostReport: null,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    ...fields,
  }
}

export function insertPet(tables: Tables, fields: Partial<Pet> = {}): Pet {
  const pet = buildPet(fields)
  tables.pets.set(pet.id, pet)
  return pet
}

export function createPetRoutes(tables: Tables): Routes {
  const { pets } = tables
  return {
    '/pets': {
      get: () => ({ items: [...pets.values()] }),
      post: ({ body }) => pets.get(body.id) ?? insertPet(tables, body),
    },
    '/pets/{pet_id}': {
      patch: ({ path, body }) => {
        const pet = getRow(pets, path.pet_id)
        return Object.assign(pet, applyPetEdit(pet, body))
      },
      delete: ({ path }) => void pets.delete(getRow(pets, path.pet_id).id),
    },
    '/pets/{pet_id}/tags': {
      post: ({ path, body }) => {
        const pet = getRow(pets, path.pet_id)
        pet.tag = buildTag(body.id.slice(-10).toUpperCase())
        return pet.tag
      },
    },
  }
}
