import createClient, { type Client } from 'openapi-fetch'

import type { HttpResponse, HttpService, UploadRequest } from '@/services/http'

import { ApiError, NetworkError } from './errors'
import { parseResponse } from './responses'
import type { paths } from './schema'
import type { Schemas } from './types'

const REQUEST_TIMEOUT_MS = 15_000
// Restarts at each progress event, so that a slow upload can finish.
const UPLOAD_IDLE_TIMEOUT_MS = 60_000

type PhotoUpload = Pick<UploadRequest, 'fileUri' | 'fields' | 'onProgress'>

/** Every method rejects with ApiError or NetworkError unless the request succeeds. */
export interface ApiClient extends Client<paths> {
  authHeaders: Record<string, string>
  uploadPhoto: (petId: string, upload: PhotoUpload) => Promise<Schemas['PhotoResponse']>
}

interface Credentials {
  token: string
  onExpired?: () => void
}

async function sendWithTimeout(
  timeoutMs: number,
  send: (signal: AbortSignal, restartTimeout: () => void) => Promise<HttpResponse>
): Promise<HttpResponse> {
  const controller = new AbortController()
  let timeoutId: ReturnType<typeof setTimeout> | undefined
  function restartTimeout(): void {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(() => controller.abort(), timeoutMs)
  }

  restartTimeout()
  try {
    return await send(controller.signal, restartTimeout)
  } catch (cause) {
    throw new NetworkError(`No response, aborted=${controller.signal.aborted}`, { cause })
  } finally {
    clearTimeout(timeoutId)
  }
}

export function createApiClient(http: HttpService, credentials?: Credentials): ApiClient {
  const authHeaders: Record<string, string> = credentials
    ? { Authorization: `Bearer ${credentials.token}` }
    : {}

  function checkResponse(response: HttpResponse): unknown {
    try {
      return parseResponse(response)
    } catch (error) {
      if (error instanceof ApiError && error.body.code === 'unauthenticated')
        credentials?.onExpired?.()
      throw error
    }
  }

  async function sendRequest(request: Request): Promise<Response> {
    const { url, method } = request
    const headers = Object.fromEntries(request.headers.entries())
    const body = (await request.text()) || undefined
    const response = await sendWithTimeout(REQUEST_TIMEOUT_MS, signal =>
      http.sendRequest({ url, method, headers, body, signal })
    )
    checkResponse(response)
    return new Response(response.body || null, { status: response.status })
  }

  async function uploadPhoto(
    petId: string,
    upload: PhotoUpload
  ): Promise<Schemas['PhotoResponse']> {
    const response = await sendWithTimeout(UPLOAD_IDLE_TIMEOUT_MS, (signal, restartTimeout) =>
      http.uploadFile({
        ...upload,
        url: `${http.baseUrl}/pets/${petId}/photos`,
        headers: authHeaders,
        signal,
        onProgress: fraction => {
          restartTimeout()
          upload.onProgress(fraction)
        },
      })
    )
    return checkResponse(response) as Schemas['PhotoResponse']
  }

  const client = createClient<paths>({
    baseUrl: http.baseUrl,
    headers: authHeaders,
    fetch: sendRequest,
  })
  return { ...client, authHeaders, uploadPhoto }
}

/** Narrows the result of an ApiClient call, which holds data whenever it resolves. */
export async function getResponseData<T>(request: Promise<{ data?: T }>): Promise<T> {
  return (await request).data as T
}
