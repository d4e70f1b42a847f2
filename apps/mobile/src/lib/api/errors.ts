import { commonText } from '@/i18n/common'
import { photoText } from '@/i18n/photos'
import { PhotoFileError } from '@/services/photos'

import type { Schemas } from './types'

/** Our server answered with its error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ErrorResponse']
  ) {
    super(`Request failed with status=${status} and code=${body.code}`)
  }
}

/** No response arrived, or one that is not from our server, such as a captive portal's. */
export class NetworkError extends Error {}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.body.message
  if (error instanceof PhotoFileError) return photoText.fileErrors[error.reason]
  return error instanceof NetworkError ? commonText.offline : commonText.unexpectedError
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status
}

/** A `catch` handler for a delete, where 404 means that the row is already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorStatus(error, 404)) throw error
}
