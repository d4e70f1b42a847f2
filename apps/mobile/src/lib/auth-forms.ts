import { z } from 'zod'

import { authText } from '@/i18n/auth'
import { commonText } from '@/i18n/common'
import maxLengths from '@/lib/api/max-lengths.json'

const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = maxLengths.CodeVerificationRequest.password

export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, authText.invalidEmail)

export const newPasswordSchema = z
  .string()
  .refine(text => [...text].length >= MIN_PASSWORD_LENGTH, authText.shortPassword)
  .refine(text => [...text].length <= MAX_PASSWORD_LENGTH, commonText.tooLong(MAX_PASSWORD_LENGTH))

export const emailedCodeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, authText.invalidCode)
