import { ApiError, NetworkError } from '../errors'
import { parseResponse } from '../responses'

test('a successful response yields its JSON', () => {
  expect(parseResponse({ status: 201, body: '{"id":"1"}' })).toEqual({ id: '1' })
})

test.each([200, 302, 403])('a captive portal’s page with status %d is a network error', status => {
  expect(() => parseResponse({ status, body: '<html>' })).toThrow(NetworkError)
})

test.each([413, 502])('a proxy’s page with status %d is an API error', status => {
  expect(() => parseResponse({ status, body: '<html>' })).toThrow(ApiError)
})
