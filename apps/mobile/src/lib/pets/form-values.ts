import { z } from 'zod'

import { petFormText } from '@/i18n/pet-form'
import { computeAgeMonths } from '@/lib/age'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Pet } from '@/lib/api/types'
import { getToday } from '@/lib/dates'
import { containsContactDetails, createTextSchema } from '@/lib/validation'
import type { PickedPhoto } from '@/services/photos'

import { DEFAULT_PUBLIC_FIELDS, type PublicField } from './public-fields'

const MAX_AGE_YEARS = 149
const limits = maxLengths.PetCreateRequest

/** `pickedPhoto` is set while the photo has not been queued for upload. */
interface CoverValue {
  photoId: string
  pickedPhoto?: PickedPhoto
}

/** Reads "2", "1.5" and "1,5". Empty text is 0, and any other text is NaN. */
function parseCount(text: string): number {
  return /^\d*([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN
}

export function parseEstimateMonths(values: {
  estimateYears: string
  estimateMonths: string
}): number | null {
  if (!values.estimateYears && !values.estimateMonths) return null
  return Math.round(parseCount(values.estimateYears) * 12 + parseCount(values.estimateMonths))
}

export const petFormSchema = z
  .object({
    cover: z.custom<CoverValue | null>(),
    name: createTextSchema(limits.name).min(1, petFormText.nameRequired),
    species: z.custom<Pet['species']>(),
    speciesOther: createTextSchema(limits.speciesOther),
    breed: createTextSchema(limits.breed),
    ageMode: z.enum(['birthDate', 'estimate']),
    birthDate: z.string().nullable(),
    estimateYears: z.string().trim(),
    estimateMonths: z.string().trim(),
    sex: z.custom<Pet['sex']>(),
    colour: createTextSchema(limits.colour),
    temperamentTags: z.array(z.string()),
    temperamentNote: createTextSchema(limits.temperamentNote),
    medicalAlertPublic: createTextSchema(limits.medicalAlertPublic),
    microchipNumber: createTextSchema(limits.microchipNumber),
    publicFields: z.array(z.custom<PublicField>()),
  })
  .refine(values => values.ageMode !== 'birthDate' || (values.birthDate ?? '') <= getToday(), {
    path: ['birthDate'],
    message: petFormText.futureBirthDate,
  })
  .refine(
    values =>
      values.ageMode !== 'estimate' || (parseEstimateMonths(values) ?? 0) <= MAX_AGE_YEARS * 12,
    { path: ['estimateYears'], message: petFormText.invalidEstimate }
  )

export type PetFormValues = z.infer<typeof petFormSchema>

export function buildFormValues(pet?: Pet): PetFormValues {
  const estimate = pet && !pet.birthDate ? computeAgeMonths(pet) : null
  return {
    cover: pet?.coverPhotoId ? { photoId: pet.coverPhotoId } : null,
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    speciesOther: pet?.speciesOther ?? '',
    breed: pet?.breed ?? '',
    ageMode: estimate === null ? 'birthDate' : 'estimate',
    birthDate: pet?.birthDate ?? null,
    estimateYears: estimate === null ? '' : String(Math.floor(estimate / 12)),
    estimateMonths: estimate === null ? '' : String(estimate % 12),
    sex: pet?.sex ?? 'unknown',
    colour: pet?.colour ?? '',
    temperamentTags: pet?.temperamentTags ?? [],
    temperamentNote: pet?.temperamentNote ?? '',
    medicalAlertPublic: pet?.medicalAlertPublic ?? '',
    microchipNumber: pet?.microchipNumber ?? '',
    publicFields: pet?.publicFields ?? DEFAULT_PUBLIC_FIELDS,
  }
}

function listPublicTexts(values: PetFormValues): string[] {
  const textByField: Partial<Record<PublicField, string>> = {
    breed: values.breed,
    colour: values.colour,
    temperament: values.temperamentNote,
    medicalAlert: values.medicalAlertPublic,
  }
  return [
    values.name,
    values.speciesOther,
    ...values.publicFields.map(field => textByField[field] ?? ''),
  ]
}

/** Returns true if saving `values` would newly publish a phone number or an email address. */
export function publishesContactDetails(pet: Pet | undefined, values: PetFormValues): boolean {
  const publishedTexts = listPublicTexts(buildFormValues(pet))
  return listPublicTexts(values).some(
    text => containsContactDetails(text) && !publishedTexts.includes(text)
  )
}
