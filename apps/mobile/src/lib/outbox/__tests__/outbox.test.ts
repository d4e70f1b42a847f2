import { insertPet } from '@dev/fakes/api/pets'
import { insertPhoto } from '@dev/fakes/api/photos'
import { FakeServices } from '@dev/fakes/services'

import type { Pet } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { buildPetUpdate } from '@/lib/pets/form-operations'
import { buildReorderOperation } from '@/lib/photos/build-operations'
import { closeSession, openSession, type Session } from '@/lib/session/session'

import type { Operation } from '../operations'

const PHOTO_KEY = { petId: 'pet-1', photoId: 'photo-1' }
const UPLOAD: Operation = { type: 'uploadPhoto', ...PHOTO_KEY, photoType: 'gallery' }

let services: FakeServices
let session: Session
let pet: Pet
beforeEach(async () => {
  services = new FakeServices()
  pet = insertPet(services.http.tables, { id: 'pet-1' })
  session = await openSession(services, { token: 'token', userId: 'user-1' }, jest.fn())
})
afterEach(() => closeSession(session))

async function sendOperations(...operations: Operation[]) {
  await session.outbox.enqueueOperations(operations)
  await session.outbox.retryNow()
}

function listQueuedTypes() {
  return session.outbox.store.getState().entries.map(({ operation }) => operation.type)
}

function discardFirstEntry() {
  return session.outbox.discardEntry(session.outbox.store.getState().entries[0]!)
}

test('an upload to a gallery that was never loaded caches the whole list', async () => {
  insertPhoto(services.http.tables, pet.id)

  await sendOperations(UPLOAD)

  expect(session.cache.getQueryData(queryKeys.photos(pet.id))).toHaveLength(2)
})

test('a rejected upload drops the edit that names it', async () => {
  services.http.scriptError('POST /pets/{pet_id}/photos', 422)

  await sendOperations(UPLOAD, buildPetUpdate(pet, { coverPhotoId: 'photo-1' }))

  expect(listQueuedTypes()).toEqual(['uploadPhoto'])
})

test('a rejected upload that is retried brings back the edit that names it', async () => {
  const restoreRoute = services.http.scriptError('POST /pets/{pet_id}/photos', 422)
  await sendOperations(UPLOAD, buildPetUpdate(pet, { coverPhotoId: 'photo-1' }))
  restoreRoute()

  await session.outbox.retryEntry(session.outbox.store.getState().entries[0]!)

  expect(pet.coverPhotoId).toBe('photo-1')
})

test('deleting a pending photo drops its upload and cover change', async () => {
  services.http.isReachable = false
  await sendOperations(UPLOAD, buildPetUpdate(pet, { coverPhotoId: 'photo-1' }))

  await sendOperations({ type: 'deletePhoto', ...PHOTO_KEY })

  expect(listQueuedTypes()).toEqual(['deletePhoto'])
})

test('dismissing a rejected upload erases the edit that names it', async () => {
  services.http.scriptError('POST /pets/{pet_id}/photos', 422)
  await sendOperations(UPLOAD, buildPetUpdate(pet, { coverPhotoId: 'photo-1' }))

  await discardFirstEntry()

  expect(await session.storage.listValues('outbox:')).toEqual([])
})

describe.each<Operation>([
  { type: 'deletePet', petId: 'pet-1', petName: 'Biscuit' },
  { type: 'deletePhoto', ...PHOTO_KEY },
])('discarding an unsent $type', deletion => {
  beforeEach(async () => {
    services.http.isReachable = false
    await services.photoFiles.storePhoto('user-1', 'photo-1', services.photoPicker.photos[0]!)
    await sendOperations(UPLOAD, buildPetUpdate(pet, { coverPhotoId: 'photo-1' }))
    await sendOperations(deletion)

    await discardFirstEntry()
  })

  test('restores the operations that it superseded', () => {
    expect(listQueuedTypes()).toEqual(['uploadPhoto', 'updatePet'])
  })

  test('leaves the pending photo its file', () => {
    expect(services.photoFiles.uris.size).toBe(1)
  })
})

test('discarding a reorder also discards the reorders that it superseded', async () => {
  services.http.isReachable = false
  await sendOperations(buildReorderOperation(pet, ['photo-2', 'photo-1', 'photo-3']))
  await sendOperations(buildReorderOperation(pet, ['photo-2', 'photo-3', 'photo-1']))

  await discardFirstEntry()

  expect(await session.storage.listValues('outbox:')).toEqual([])
})

test('an operation that cannot be stored is not queued', async () => {
  services.storage.setEntries = () => Promise.reject(new Error('Storage is full'))

  await expect(sendOperations(UPLOAD)).rejects.toThrow('Storage is full')
  expect(listQueuedTypes()).toEqual([])
})

test('a closed session stores no operation', async () => {
  closeSession(session)

  await expect(sendOperations(UPLOAD)).rejects.toThrow('stopped')
  expect(services.storage.values.size).toBe(0)
})
