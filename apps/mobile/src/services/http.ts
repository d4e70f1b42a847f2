export type Unsubscribe = () => void

interface BaseRequest {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
}

export interface HttpRequest extends BaseRequest {
  method: string
  body?: string
}

export interface UploadRequest extends BaseRequest {
  /** A local JPEG or PNG, sent as the multipart field `file`. */
  fileUri: string
  fields: Record<string, string>
  onProgress: (fraction: number) => void
}

export interface HttpResponse {
  status: number
  body: string
}

/** Both methods resolve for any status, and reject if no response arrives. */
export interface HttpService {
  baseUrl: string
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>
  uploadFile: (request: UploadRequest) => Promise<HttpResponse>
}

export interface NetworkService {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe
}

export interface RealtimeListeners {
  onEvent: (eventName: string) => void
  onConnectionChange: (isConnected: boolean) => void
}

export interface RealtimeService {
  connect: (token: string, listeners: RealtimeListeners) => Unsubscribe
}
