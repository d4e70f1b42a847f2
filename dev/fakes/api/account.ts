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
    lostAlertsEnabled: false,
    alertRadiusKm: 10,
    homeLat: null,
    homeLng: null,
    homeAreaLabel: null,
    distanceUnit: 'km',
    timeZone: 'UTC',
    createdAt: new Date().toISOString(),
    ...fields,
  }
}

function buildExport(tables: Tables): Schemas['AccountExportResponse'] {
  return {
    exportedAt: new Date().toISOString(),
    account: tables.account,
    pets: [...tables.pets.values()],
    qrTags: [],
    photos: [...tables.photos.values()],
    vetInfo: [],
    vetRecords: [],
    lostReports: [],
    threads: [...tables.threads.values()],
    sentThreads: [],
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
      delete: () => undefined,
    },
    '/account/export': { post: () => buildExport(tables) },
    '/account/push-token': { put: ({ body }) => void tables.pushTokens.push(body.pushToken) },
  }
}
