import type { HttpRequest, HttpResponse } from '@/services/http'

export async function sendRequest({ url, ...options }: HttpRequest): Promise<HttpResponse> {
  const response = await fetch(url, options)
  return { status: response.status, body: await response.text() }
}
