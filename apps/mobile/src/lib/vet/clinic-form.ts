import { z } from 'zod'

import { vetText } from '@/i18n/vet'
import maxLengths from '@/lib/api/max-lengths.json'
import { createEditTimestamp, hasChanges, pickChangedFields } from '@/lib/edits'
import type { Operation } from '@/lib/outbox/operations'
import { buildPhoneUrl } from '@/lib/phone-url'
import { createTextSchema } from '@/lib/validation'

import type { VetInfo } from './types'

export const clinicFormSchema = z.object({
  clinicName: createTextSchema(maxLengths.VetInfoUpdateRequest.clinicName),
  clinicPhone: createTextSchema(maxLengths.VetInfoUpdateRequest.clinicPhone).refine(
    text => text === '' || buildPhoneUrl(text) !== null,
    vetText.clinic.invalidPhone
  ),
})

export type ClinicFormValues = z.infer<typeof clinicFormSchema>

/** `vetInfo` is the row as it was when the form opened. */
export function buildClinicOperations(vetInfo: VetInfo, values: ClinicFormValues): Operation[] {
  const changes = pickChangedFields<Pick<VetInfo, keyof ClinicFormValues>>(vetInfo, {
    clinicName: values.clinicName || null,
    clinicPhone: values.clinicPhone || null,
  })
  if (!hasChanges(changes)) return []
  const body = { ...changes, editedAt: createEditTimestamp(vetInfo) }
  return [{ type: 'updateVetInfo', petId: vetInfo.petId, body }]
}
