import { insertPet } from '@dev/fakes/api/pets'
import type { Tables } from '@dev/fakes/api/tables'
import { FAULTS, FaultyHttp, type Fault } from '@dev/fakes/faulty-http'
import { FakeServices } from '@dev/fakes/services'
import fc from 'fast-check'

import { queryKeys } from '@/lib/cache/query-keys'
import { closeSession, openSession, type Session } from '@/lib/session/session'
import type { VetInfo } from '@/lib/vet/types'

import type { Operation } from '../operations'

import { applyChange, buildPetModel, CHANGES, type ChangeName } from './account-model'

const PET_IDS = ['pet-1', 'pet-2'] as const
const CREDENTIALS = { token: 'token', userId: 'user-1' }
const PICKED_PHOTO = { uri: '', width: 1, height: 1 }
const MAX_BACKOFF_MS = 60_000

const stepArbitrary = fc.record({
  changeName: fc.constantFrom<ChangeName>('uploadPhoto', ...(Object.keys(CHANGES) as ChangeName[])),
  // Favours one pet, so that changes often concern the same row.
  petIndex: fc.constantFrom(0, 0, 0, 1, 2),
  rowIndex: fc.nat(),
  // Decides how far the worker gets, so that the next event can interrupt it at any await.
  microtaskCount: fc.nat(80),
  nextEvent: fc.constantFrom(
    'none',
    'none',
    'restart',
    'reconnect',
    'backoffEnd',
    'writeFailure',
    'removalFailure'
  ),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Runs the steps on a real session, then lets it drain the outbox. */
async function runScenario(steps: Step[], faults: (Fault | null)[]) {
  const services = new FakeServices()
  const http = new FaultyHttp(services.http, [...faults])
  const { tables } = services.http
  const models = PET_IDS.map(id => buildPetModel(id, insertPet(tables, { id }).name))
  const storageError = new Error('Storage is full')
  const setEntries = jest.spyOn(services.storage, 'setEntries')
  const removeEntries = jest.spyOn(services.storage, 'removeEntries')

  async function startSession() {
    const newSession = await openSession({ ...services, http }, CREDENTIALS, () =>
      closeSession(newSession)
    )
    return newSession
  }

  let session = await startSession()
  await session.cache.updateQuery(queryKeys.pets, () =>
    [...tables.pets.values()].map(pet => ({ ...pet }))
  )

  async function restartSession() {
    closeSession(session)
    session = await startSession()
  }

  /** After an expired session or a failed write, the user reopens the app and saves again. */
  async function enqueueOperations(operations: Operation[]) {
    try {
      await session.outbox.enqueueOperations(operations)
    } catch {
      await restartSession()
      await enqueueOperations(operations)
    }
  }

  for (const [index, step] of steps.entries()) {
    const operations = applyChange(models, step, `value-${index}`)
    if (operations[0]?.type === 'uploadPhoto')
      await services.photoFiles.storePhoto(session.userId, operations[0].photoId, PICKED_PHOTO)
    await enqueueOperations(operations)
    for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve()
    if (step.nextEvent === 'restart') await restartSession()
    if (step.nextEvent === 'reconnect') void session.outbox.retryNow()
    if (step.nextEvent === 'backoffEnd') await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS)
    if (step.nextEvent === 'writeFailure') setEntries.mockRejectedValueOnce(storageError)
    if (step.nextEvent === 'removalFailure') removeEntries.mockRejectedValueOnce(storageError)
  }
  for (let round = 0; round <= faults.length + steps.length; round++) {
    await restartSession()
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS)
    if (session.outbox.store.getState().entries.length === 0) break
  }
  await restartSession()
  return { services, session, models }
}

function readPetRows({ photos, vetInfo, vetRecords }: Tables, petId: string) {
  return {
    clinicName: vetInfo.get(petId)?.clinicName ?? null,
    photos: [...photos.values()]
      .filter(photo => photo.petId === petId)
      .sort((first, second) => first.sortIndex - second.sortIndex),
    records: [...vetRecords.values()].filter(record => record.petId === petId),
  }
}

function readCachedPetRows({ cache }: Session, petId: string) {
  return {
    clinicName: cache.getQueryData<VetInfo>(queryKeys.vetInfo(petId))?.clinicName ?? null,
    photos: cache.getQueryData(queryKeys.photos(petId)) ?? [],
    records: cache.getQueryData(queryKeys.vetRecords(petId)) ?? [],
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }))

test('no operation is lost or applied twice, whatever the faults and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' })
  const faultArbitrary = fc.option(fc.constantFrom(...FAULTS), { freq: 2 })
  const faultsArbitrary = fc.array(faultArbitrary, { maxLength: 30, size: 'max' })

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const { services, session, models } = await runScenario(steps, faults)
      const { tables } = services.http

      expect([...tables.pets.keys()].sort()).toEqual(models.map(({ id }) => id).sort())
      for (const model of models) {
        const rows = readPetRows(tables, model.id)
        const photos = rows.photos.filter(({ type }) => type === 'gallery')
        expect({ ...tables.pets.get(model.id), ...rows, photos }).toMatchObject(model)
        expect(readCachedPetRows(session, model.id)).toEqual(rows)
      }
      const cachedPets = session.cache.getQueryData<unknown[]>(queryKeys.pets)
      expect(new Set(cachedPets)).toEqual(new Set(tables.pets.values()))
      expect(await session.storage.listValues('outbox:')).toEqual([])
      expect(services.photoFiles.uris.size).toBe(0)
    }),
    { seed: 20260101, numRuns: 200 }
  )
})
