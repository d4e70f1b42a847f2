import { z } from 'zod'

import { publicProfileText } from '@/i18n/public-profile'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Schemas } from '@/lib/api/types'
import { seenAtSchema } from '@/lib/lost-reports/form-values'
import { createTextSchema } from '@/lib/validation'

const MAX_LENGTHS = maxLengths.MessageCreateRequest

/** The email keyboard has digits too, whereas the phone keypad has no letters. */
export const CONTACT_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'tel',
  autoCorrect: false,
} as const

export const contactFormSchema = z.object({
  body: createTextSchema(MAX_LENGTHS.body).min(1, publicProfileText.contact.bodyRequired),
  senderName: createTextSchema(MAX_LENGTHS.senderName),
  contactShared: createTextSchema(MAX_LENGTHS.contactShared),
  seenAt: seenAtSchema,
  seenLocation: createTextSchema(MAX_LENGTHS.seenLocation),
})

export type ContactFormValues = z.infer<typeof contactFormSchema>

export const EMPTY_CONTACT_FORM: ContactFormValues = {
  body: '',
  senderName: '',
  contactShared: '',
  seenAt: null,
  seenLocation: '',
}

export function buildMessageFields(
  values: ContactFormValues
): Omit<Schemas['MessageCreateRequest'], 'id'> {
  return {
    body: values.body,
    senderName: values.senderName || null,
    contactShared: values.contactShared || null,
    seenAt: values.seenAt?.toISOString(),
    seenLocation: values.seenLocation || null,
  }
}
