import { insertPet } from '@dev/fakes/api/pets'
import { FAULTS, FaultyHttp, type Fault } from '@dev/fakes/faulty-http'
import { FakeServices } from '@dev/fakes/services'
import fc from 'fast-check'

import type { Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { closeSession, openSession } from '@/lib/session/session'

import type { Operation } from '../operations'

const PET_IDS = ['pet-1', 'pet-2'] as const
const CREDENTIALS = { token: 'token', userId: 'user-1' }
const EDITED_AT = '2026-01-01T00:00:00.000Z'
const MAX_BACKOFF_MS = 60_000

const stepArbitrary = fc.record({
  change: fc.constantFrom('rename', 'upload', 'upload', 'caption', 'delete', 'reverse'),
  petId: fc.constantFrom(...PET_IDS),
  photoIndex: fc.nat(),
  // Decides how far the worker gets, so that the next event can interrupt it at any await.
  microtaskCount: fc.nat(80),
  nextEvent: fc.constantFrom('none', 'none', 'restart', 'reconnect', 'backoffEnd'),
})

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

interface PetModel {
  name: string
  photos: { id: string; caption: string | null }[]
}

/** Applies the step to `model`, and returns the operation that asks the server for the same. */
function applyStep(model: PetModel, { change, petId, photoIndex }: Step, value: string): Operation {
  const photo = model.photos[photoIndex % model.photos.length]
  if (change === 'rename') {
    model.name = value
    return { type: 'updatePet', petId, body: { name: value, editedAt: EDITED_AT } }
  }
  if (change === 'upload' || !photo) {
    model.photos.push({ id: value, caption: null })
    return { type: 'uploadPhoto', petId, photoId: value, photoType: 'gallery' }
  }
  if (change === 'caption') {
    photo.caption = value
    const body = { caption: value, editedAt: EDITED_AT }
    return { type: 'updatePhoto', petId, photoId: photo.id, body }
  }
  if (change === 'delete') {
    model.photos = model.photos.filter(other => other !== photo)
    return { type: 'deletePhoto', petId, photoId: photo.id }
  }
  const photoIds = model.photos.reverse().map(({ id }) => id)
  return { type: 'reorderPhotos', petId, body: { photoIds, editedAt: EDITED_AT } }
}

/** Runs the steps on a real session, then lets it drain the outbox. */
async function runScenario(steps: Step[], faults: (Fault | null)[]) {
  const services = new FakeServices()
  const http = new FaultyHttp(services.http, [...faults])
  const models = new Map<string, PetModel>()
  for (const id of PET_IDS)
    models.set(id, { name: insertPet(services.http.tables, { id }).name, photos: [] })

  async function startSession() {
    const newSession = await openSession({ ...services, http }, CREDENTIALS, () =>
      closeSession(newSession)
    )
    return newSession
  }

  let session = await startSession()
  async function restartSession() {
    closeSession(session)
    session = await startSession()
  }

  /** An expired session refuses the operation, so the user signs in and saves again. */
  async function enqueueOperation(operation: Operation) {
    try {
      await session.outbox.enqueueOperations([operation])
    } catch {
      await restartSession()
      await enqueueOperation(operation)
    }
  }

  for (const [index, step] of steps.entries()) {
    const operation = applyStep(models.get(step.petId)!, step, `value-${index}`)
    if (operation.type === 'uploadPhoto')
      await services.photoFiles.storePhoto(session.userId, operation.photoId, {
        uri: '',
        width: 1,
        height: 1,
      })
    await enqueueOperation(operation)
    for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve()
    if (step.nextEvent === 'restart') await restartSession()
    if (step.nextEvent === 'reconnect') void session.outbox.retryNow()
    if (step.nextEvent === 'backoffEnd') await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS)
  }
  for (let round = 0; round <= faults.length; round++) {
    await restartSession()
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS)
    if (session.outbox.store.getState().entries.length === 0) break
  }
  await restartSession()
  return { services, session, models }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }))

test('no operation is lost or applied twice, whatever the faults and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' })
  const faultArbitrary = fc.option(fc.constantFrom(...FAULTS), { freq: 2 })
  const faultsArbitrary = fc.array(faultArbitrary, { maxLength: 30, size: 'max' })

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const { services, session, models } = await runScenario(steps, faults)
      const { pets, photos } = services.http.tables

      for (const [petId, model] of models) {
        const serverPhotos = [...photos.values()]
          .filter(photo => photo.petId === petId)
          .sort((first, second) => first.sortIndex - second.sortIndex)
        const cachedPhotos = session.cache.getQueryData<Schemas['PhotoResponse'][]>(
          queryKeys.photos(petId)
        )
        expect({ name: pets.get(petId)?.name, photos: serverPhotos }).toMatchObject(model)
        expect(cachedPhotos ?? []).toEqual(serverPhotos)
      }
      expect(session.outbox.store.getState().entries).toEqual([])
      expect(services.photoFiles.uris.size).toBe(0)
    }),
    { seed: 20260101, numRuns: 200 }
  )
})
