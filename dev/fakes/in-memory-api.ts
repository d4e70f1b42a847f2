import type { Schemas } from '@/lib/api/types'
import type { HttpRequest, HttpResponse, HttpService, UploadRequest } from '@/services/http'

import { createRoutes } from './api/routes'
import { Tables } from './api/tables'
import { RowNotFoundError } from './api/types'

interface RecordedRequest {
  /** The method and path template, such as "PATCH /pets/{pet_id}". */
  route: string
  path: Record<string, string>
  query: Record<string, string>
  headers: Record<string, string>
  body: unknown
}

type UntypedRoutes = Record<string, Record<string, (request: RecordedRequest) => unknown>>

function buildErrorResponse(status: number, body: Partial<Schemas['ErrorResponse']>): HttpResponse {
  return { status, body: JSON.stringify({ code: 'error', message: 'Request failed', ...body }) }
}

/** Stores rows and repeats no server rule: a test scripts the error that it needs. */
export class InMemoryApi implements HttpService {
  readonly baseUrl = 'https://trotback.example'
  readonly tables = new Tables()
  isReachable = true
  private readonly requests: RecordedRequest[] = []
  private readonly routes = createRoutes(this.tables) as UntypedRoutes
  private readonly scriptedResponses = new Map<string, HttpResponse>()

  /** Answers `route` with an error until the returned function is called. */
  scriptError(
    route: string,
    status: number,
    body: Partial<Schemas['ErrorResponse']> = {}
  ): () => void {
    this.scriptedResponses.set(route, buildErrorResponse(status, body))
    return () => this.scriptedResponses.delete(route)
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route)
  }

  sendRequest({ method, url, headers, body }: HttpRequest): Promise<HttpResponse> {
    return Promise.resolve().then(() =>
      this.dispatchRequest(method, url, headers, body && JSON.parse(body))
    )
  }

  uploadFile({ url, headers, fields, fileUri }: UploadRequest): Promise<HttpResponse> {
    return Promise.resolve().then(() =>
      this.dispatchRequest('POST', url, headers, { ...fields, file: fileUri })
    )
  }

  private dispatchRequest(
    method: string,
    url: string,
    headers: Record<string, string>,
    body: unknown
  ): HttpResponse {
    if (!this.isReachable) throw new Error('Network request failed')
    const { pathname, searchParams } = new URL(url)
    for (const [template, handlers] of Object.entries(this.routes)) {
      const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname)
      const handler = handlers[method.toLowerCase()]
      if (!match || !handler) continue

      const route = `${method} ${template}`
      const request = {
        route,
        path: { ...match.groups },
        query: Object.fromEntries(searchParams),
        headers,
        body,
      }
      this.requests.push(request)
      return this.scriptedResponses.get(route) ?? runHandler(() => handler(request))
    }
    return buildErrorResponse(501, { message: `InMemoryApi has no route ${method} ${pathname}` })
  }
}

function runHandler(handler: () => unknown): HttpResponse {
  try {
    const result = handler()
    return result === undefined
      ? { status: 204, body: '' }
      : { status: 200, body: JSON.stringify(result) }
  } catch (error) {
    if (!(error instanceof RowNotFoundError)) throw error
    return buildErrorResponse(404, { code: 'not_found', message: error.message })
  }
}
