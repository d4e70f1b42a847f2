import { z } from 'zod'

import { lostReportText } from '@/i18n/lost-reports'
import { publicProfileText } from '@/i18n/public-profile'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Schemas } from '@/lib/api/types'
import { createTextSchema } from '@/lib/validation'

const MAX_LENGTHS = maxLengths.MessageCreateRequest

export const contactFormSchema = z.object({
  body: createTextSchema(MAX_LENGTHS.body).min(1, publicProfileText.contact.bodyRequired),
  senderName: createTextSchema(MAX_LENGTHS.senderName),
  contactShared: createTextSchema(MAX_LENGTHS.contactShared),
  /** Null stands for the moment of sending. */
  seenAt: z
    .date()
    .refine(date => date <= new Date(), lostReportText.futureTime)
    .nullable(),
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
