import type { HttpResponse, HttpService, UploadRequest } from '@/services/http'

import { createApiClient } from '../client'
import { NetworkError } from '../errors'

const PHOTO_UPLOAD = { fileUri: 'file:///photo-1.jpg', fields: {}, onProgress: jest.fn() }

function waitForAbort({ signal }: { signal: AbortSignal }) {
  return new Promise<HttpResponse>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')))
  })
}

/** Reports progress every 50 s, and completes after 150 s. */
async function uploadSlowly({ onProgress }: UploadRequest) {
  for (const fraction of [0.3, 0.6, 1]) {
    await new Promise(resolve => setTimeout(resolve, 50_000))
    onProgress(fraction)
  }
  return { status: 201, body: '{"id":"photo-1"}' }
}

function createClient(overrides: Partial<HttpService> = {}) {
  return createApiClient({
    baseUrl: 'https://trotback.example',
    sendRequest: waitForAbort,
    uploadFile: waitForAbort,
    ...overrides,
  })
}

/** Returns the value or error of `promise` after `durationMs`, or undefined if it is pending. */
async function getOutcomeAfter(durationMs: number, promise: Promise<unknown>) {
  let outcome: unknown
  void promise.catch((error: unknown) => error).then(value => (outcome = value))
  await jest.advanceTimersByTimeAsync(durationMs)
  return outcome
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }))

test('a request times out after 15 seconds', async () => {
  const request = createClient().GET('/pets')

  expect(await getOutcomeAfter(14_999, request)).toBeUndefined()
  expect(await getOutcomeAfter(1, request)).toBeInstanceOf(NetworkError)
})

test('a truncated body is a network error', async () => {
  const sendRequest = () => Promise.resolve({ status: 200, body: '{"items":[{"id"' })

  await expect(createClient({ sendRequest }).GET('/pets')).rejects.toThrow(NetworkError)
})

test('an upload times out after a minute without progress', async () => {
  const upload = createClient().uploadPhoto('pet-1', PHOTO_UPLOAD)

  expect(await getOutcomeAfter(60_000, upload)).toBeInstanceOf(NetworkError)
})

test('an upload that makes progress outlasts the timeout', async () => {
  const client = createClient({
    uploadFile: request => Promise.race([uploadSlowly(request), waitForAbort(request)]),
  })

  const upload = client.uploadPhoto('pet-1', PHOTO_UPLOAD)

  expect(await getOutcomeAfter(150_000, upload)).toEqual({ id: 'photo-1' })
})
