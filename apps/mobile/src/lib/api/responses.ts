import { z } from 'zod'

import { commonText } from '@/i18n/common'
import type { HttpResponse } from '@/services/http'

import { ApiError, NetworkError } from './errors'
import type { Schemas } from './types'

const errorBodySchema: z.ZodType<Schemas['ErrorResponse']> = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Returns the JSON body of a successful response. Throws ApiError or NetworkError otherwise. */
export function parseResponse({ status, body }: HttpResponse): unknown {
  const json = parseJson(body)
  if (status === 204 || (status < 300 && json !== undefined)) return json

  const errorBody = errorBodySchema.safeParse(json)
  if (errorBody.success) throw new ApiError(status, errorBody.data)
  // The reverse proxy sends these two without our error body.
  if (status === 413)
    throw new ApiError(status, { code: 'body_too_large', message: commonText.tooLarge })
  if (status >= 500)
    throw new ApiError(status, { code: 'unavailable', message: commonText.unavailable })
  throw new NetworkError(`Response with status=${status} is not from the API`)
}
