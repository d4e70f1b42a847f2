import { z } from 'zod'

import { petFormText } from '@/i18n/pet-form'
import { computeAgeMonths } from '@/lib/age'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Pet } from '@/lib/api/types'
import { getToday, MIN_CALENDAR_DATE } from '@/lib/dates'
import { containsContactDetails, createTextSchema } from '@/lib/validation'
import type { PickedPhoto } from '@/services/photos'

import { DEFAULT_PUBLIC_FIELDS, listPublicTexts, type PublicField } from './public-fields'

const MAX_AGE_YEARS = 149
const limits = maxLengths.PetCreateRequest

/** `pickedPhoto` is set while the photo has not been queued for upload. */
interface CoverValue {
  photoId: string
  pickedPhoto?: PickedPhoto
}

/** Reads "2", "2.", "1.5" and "1,5". Empty text is 0, and any other text is NaN. */
function parseDecimal(text: string): number {
  const normalizedText = text.normalize('NFKC').replace(',', '.')
  return /^[\d.]*$/.test(normalizedText) ? Number(normalizedText) : NaN
}

export function parseEstimateMonths(values: PetFormValues): number | null {
  if (!values.estimateYears && !values.estimateMonths) return null
  return Math.round(parseDecimal(values.estimateYears) * 12 + parseDecimal(values.estimateMonths))
}

const fieldsSchema = z.object({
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

export type PetFormValues = z.infer<typeof fieldsSchema>

/** Checks only the fields of the selected `ageMode`, since the others are hidden. */
function findAgeError(values: PetFormValues): { path: string[]; message: string } | undefined {
  if (values.ageMode === 'birthDate') {
    const { birthDate } = values
    if (birthDate && birthDate > getToday())
      return { path: ['birthDate'], message: petFormText.futureBirthDate }
    if (birthDate && birthDate < MIN_CALENDAR_DATE)
      return { path: ['birthDate'], message: petFormText.invalidBirthYear }
    return undefined
  }
  for (const name of ['estimateYears', 'estimateMonths'] as const) {
    if (Number.isNaN(parseDecimal(values[name])))
      return { path: [name], message: petFormText.invalidNumber }
  }
  if ((parseEstimateMonths(values) ?? 0) <= MAX_AGE_YEARS * 12) return undefined
  return { path: ['estimateYears'], message: petFormText.invalidEstimate }
}

export const petFormSchema = fieldsSchema.superRefine((values, context) => {
  const error = findAgeError(values)
  if (error) context.addIssue({ code: 'custom', ...error })
})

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

/** Returns true if saving `values` would newly publish a phone number or an email address. */
export function publishesContactDetails(pet: Pet | undefined, values: PetFormValues): boolean {
  const publishedTexts = listPublicTexts(buildFormValues(pet))
  return listPublicTexts(values).some(
    text => containsContactDetails(text) && !publishedTexts.includes(text)
  )
}
