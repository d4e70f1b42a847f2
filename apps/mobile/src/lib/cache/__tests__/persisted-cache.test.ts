import { insertThread } from '@dev/fakes/api/messaging'
import { insertPet } from '@dev/fakes/api/pets'
import { buildVetRecord } from '@dev/fakes/api/vet'
import { FakeServices } from '@dev/fakes/services'

import { getResponseData } from '@/lib/api/client'
import { buildPetsQuery } from '@/lib/pets/query'
import { closeSession, openSession, type Session } from '@/lib/session/session'

import { queryKeys } from '../query-keys'

const ANDROID_MAX_VALUE_BYTES = 2_000_000
const CREDENTIALS = { token: 'token', userId: 'user-1' }
const PET_ID = 'pet-1'
const RECORDS_KEY = queryKeys.vetRecords(PET_ID)

let services: FakeServices
let session: Session
beforeEach(async () => {
  services = new FakeServices()
  insertPet(services.http.tables, { id: PET_ID })
  session = await openSession(services, CREDENTIALS, jest.fn())
})
afterEach(() => closeSession(session))

async function restartSession() {
  closeSession(session)
  session = await openSession(services, CREDENTIALS, jest.fn())
}

async function cacheRecords(recordCount: number, notes = 'All fine') {
  const records = Array.from({ length: recordCount }, () => buildVetRecord({ notes }))
  await session.cache.updateQuery(RECORDS_KEY, () => records)
  return records
}

async function fetchLists() {
  const { api, queryClient } = session
  await queryClient.fetchQuery(buildPetsQuery(api))
  await queryClient.fetchQuery({
    queryKey: queryKeys.inbox,
    queryFn: async () => (await getResponseData(api.GET('/inbox'))).items,
  })
}

function listRecordKeys() {
  return [...services.storage.values.keys()].filter(key => key.includes('vet-records'))
}

describe('a long list', () => {
  test('is restored whole and in order', async () => {
    const records = await cacheRecords(501)

    await restartSession()

    expect(session.cache.getQueryData(RECORDS_KEY)).toEqual(records)
  })

  test('of the largest vet records fits Android’s limit for a value', async () => {
    await cacheRecords(1000, '🐕'.repeat(1000))

    const byteCounts = [...services.storage.values.values()].map(json => Buffer.byteLength(json))
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES)
  })

  test('leaves no unused page when it shrinks', async () => {
    await cacheRecords(501)
    await restartSession()

    await cacheRecords(1)

    expect(listRecordKeys()).toHaveLength(1)
  })

  test('is not restored in part if a page is corrupt', async () => {
    await cacheRecords(501)
    services.storage.values.set(listRecordKeys()[1]!, '{"queryKey":')

    await restartSession()

    expect(session.cache.getQueryData(RECORDS_KEY)).toBeUndefined()
  })
})

test('an empty list is restored', async () => {
  await cacheRecords(0)

  await restartSession()

  expect(session.cache.getQueryData(RECORDS_KEY)).toEqual([])
})

describe('a value that storage cannot read', () => {
  beforeEach(async () => {
    await fetchLists()
    await cacheRecords(1)
    const { storage } = services
    const unreadableKey = listRecordKeys()[0]!
    const error = new Error('Row too big to fit into CursorWindow')
    const getItem = storage.getItem.bind(storage)
    const listEntries = storage.listEntries.bind(storage)
    storage.getItem = key => (key === unreadableKey ? Promise.reject(error) : getItem(key))
    storage.listEntries = keyPrefix =>
      unreadableKey.startsWith(keyPrefix) ? Promise.reject(error) : listEntries(keyPrefix)
  })

  test('leaves the other queries readable', async () => {
    await restartSession()

    expect(session.cache.getQueryData(queryKeys.pets)).toHaveLength(1)
  })

  test('leaves the outbox intact', async () => {
    services.http.isReachable = false
    await session.outbox.enqueueOperations([{ type: 'deletePhoto', petId: PET_ID, photoId: 'id' }])

    await restartSession()

    expect(session.outbox.store.getState().entries).toHaveLength(1)
  })

  test('is erased with the rest of the user’s data', async () => {
    await session.storage.removeAllValues()

    expect(services.storage.values.size).toBe(0)
  })
})

describe('a pet with cached records and a cached thread', () => {
  function listValuesOfPet() {
    return [...services.storage.values.values()].filter(json => json.includes(PET_ID))
  }

  beforeEach(async () => {
    const thread = insertThread(services.http.tables, PET_ID)
    await fetchLists()
    await cacheRecords(1)
    await session.cache.updateQuery(queryKeys.thread(thread.id), () => thread)
  })

  test('keeps them when the lists are refetched', async () => {
    const expectedValues = listValuesOfPet()

    await fetchLists()

    expect(listValuesOfPet()).toEqual(expectedValues)
  })

  test('leaves nothing stored when another device deletes it', async () => {
    services.http.tables.pets.clear()
    services.http.tables.threads.clear()

    await fetchLists()

    expect(listValuesOfPet()).toEqual([])
  })

  test('leaves nothing stored when this device deletes it', async () => {
    await session.outbox.enqueueOperations([{ type: 'deletePet', petId: PET_ID, petName: 'Rex' }])
    await session.outbox.retryNow()

    expect(listValuesOfPet()).toEqual([])
  })
})
