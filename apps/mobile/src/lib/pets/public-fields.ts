import type { Pet, Schemas } from '@/lib/api/types'

export type PublicField = Schemas['PublicField']
type PublicTextSource = Pick<
  Pet,
  | 'name'
  | 'species'
  | 'speciesOther'
  | 'breed'
  | 'colour'
  | 'temperamentTags'
  | 'temperamentNote'
  | 'medicalAlertPublic'
  | 'publicFields'
>

export const DEFAULT_PUBLIC_FIELDS: PublicField[] = [
  'breed',
  'temperament',
  'colour',
  'lostDescription',
]
export const PUBLIC_FIELDS: PublicField[] = [...DEFAULT_PUBLIC_FIELDS, 'age', 'sex', 'medicalAlert']

/** Returns the owner's own texts that finders can read. */
export function listPublicTexts(pet: PublicTextSource): string[] {
  const textsByField: Partial<Record<PublicField, (string | null)[]>> = {
    breed: [pet.breed],
    colour: [pet.colour],
    temperament: [...pet.temperamentTags, pet.temperamentNote],
    medicalAlert: [pet.medicalAlertPublic],
  }
  return [
    pet.name,
    pet.species === 'other' ? pet.speciesOther : null,
    ...pet.publicFields.flatMap(field => textsByField[field] ?? []),
  ].filter(text => text !== null)
}

/** Returns true if `nextPet` lacks a field, a text or the cover that `previousPet` publishes. */
export function hidesPublicDetails(previousPet: Pet, nextPet: Pet): boolean {
  const nextTexts = listPublicTexts(nextPet)
  return (
    previousPet.publicFields.some(field => !nextPet.publicFields.includes(field)) ||
    listPublicTexts(previousPet).some(text => !nextTexts.includes(text)) ||
    (previousPet.coverPhotoId !== null && previousPet.coverPhotoId !== nextPet.coverPhotoId)
  )
}
