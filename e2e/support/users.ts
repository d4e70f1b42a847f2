import { randomBytes, randomUUID } from 'node:crypto'

import createClient from 'openapi-fetch'

import type { paths } from '@/lib/api/schema'
import type { Schemas } from '@/lib/api/types'

import { SERVER_URL } from './environment'
import { readEmailedCode } from './mailbox'

export type TestUser = ReturnType<typeof buildTestUser>

/** Labels a client with a /64 of its own from the IPv6 documentation range. */
export function createClientAddressHeader() {
  const [subnet, network] = [randomBytes(2).toString('hex'), randomBytes(2).toString('hex')]
  return { 'X-Forwarded-For': `2001:db8:${subnet}:${network}::1` }
}

/** Returns a client for arranging test data. It throws on any error status. */
export function createApi(token?: string) {
  const api = createClient<paths>({
    baseUrl: SERVER_URL,
    headers: { ...createClientAddressHeader(), Authorization: token && `Bearer ${token}` },
  })
  api.use({
    onResponse: async ({ response, schemaPath }) => {
      if (!response.ok)
        throw new Error(`${schemaPath}: ${response.status} ${await response.text()}`)
    },
  })
  return api
}

function buildTestUser({ token, user }: Schemas['SessionResponse']) {
  return { token, userId: user.id, email: user.email, api: createApi(token) }
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`
}

export async function createUser() {
  const api = createApi()
  const email = generateEmail()
  await api.POST('/auth/request-code', { body: { email } })
  const body = { email, code: await readEmailedCode(email), displayName: 'Morgan' }
  return buildTestUser((await api.POST('/auth/verify', { body })).data!)
}

export async function signInDemoUser(email = 'alex@example.com') {
  const body = { email, password: 'walkies-at-noon' }
  return buildTestUser((await createApi().POST('/auth/password', { body })).data!)
}
