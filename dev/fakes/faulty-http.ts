import type { HttpRequest, HttpResponse, HttpService, UploadRequest } from '@/services/http'

const ERROR_RESPONSES = {
  expiredSession: { status: 401, body: '{"code":"unauthenticated","message":"Sign in again"}' },
  rateLimit: { status: 429, body: '{"code":"rate_limit","message":"Try later"}' },
  serverError: { status: 500, body: '{"code":"internal","message":"Try later"}' },
  captivePortal: { status: 200, body: '<html>Accept the terms</html>' },
}

export const FAULTS = [
  'lostRequest',
  'lostResponse',
  'expiredSession',
  'rateLimit',
  'serverError',
  'captivePortal',
] as const

export type Fault = (typeof FAULTS)[number]

/** Applies one scripted fault to each request, and passes requests on once they run out. */
export class FaultyHttp implements HttpService {
  /** Null in `faults` lets one request succeed. */
  constructor(
    private readonly http: HttpService,
    readonly faults: (Fault | null)[] = []
  ) {}

  get baseUrl(): string {
    return this.http.baseUrl
  }

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return this.applyNextFault(() => this.http.sendRequest(request))
  }

  uploadFile(request: UploadRequest): Promise<HttpResponse> {
    return this.applyNextFault(() => this.http.uploadFile(request))
  }

  private async applyNextFault(sendRequest: () => Promise<HttpResponse>): Promise<HttpResponse> {
    const fault = this.faults.shift()
    if (!fault) return sendRequest()
    if (fault !== 'lostRequest' && fault !== 'lostResponse') return ERROR_RESPONSES[fault]
    if (fault === 'lostResponse') await sendRequest()
    throw new Error(`Request failed with fault=${fault}`)
  }
}
