import { z } from 'zod'

import { commonText } from '@/i18n/common'

const EMAIL_PATTERN = /\S+@\S+\.\S+/
const PHONE_NUMBER_PATTERN = /\d(?:[\s().-]*\d){6,}/

/** Trimmed text whose length counts code points, as the server's does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength, commonText.tooLong(maxLength))
}

export function containsContactDetails(text: string): boolean {
  return EMAIL_PATTERN.test(text) || PHONE_NUMBER_PATTERN.test(text)
}
