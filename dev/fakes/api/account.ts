import type { Schemas } from '@/lib/api/types'

import type { Tables } from './tables'
import type { Routes } from './types'

type Account = Schemas['AccountResponse']

export function buildAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex',
    notificationsEnabled: true,
    distanceUnit: 'km',
    createdAt: new Date().toISOString(),
    ...fields,
  }
}

export function createAccountRoutes(tables: Tables): Routes {
  function startSession(): Schemas['SessionResponse'] {
    return { token: crypto.randomUUID(), user: tables.account }
  }

  return {
    '/auth/request-code': { post: () => undefined },
    '/auth/verify': { post: startSession },
    '/auth/password': { post: startSession },
    '/auth/logout': { post: () => undefined },
    '/account': {
      get: () => tables.account,
      patch: ({ body }) => Object.assign(tables.account, body),
    },
    '/account/push-token': { put: ({ body }) => void tables.pushTokens.push(body.pushToken) },
  }
}
