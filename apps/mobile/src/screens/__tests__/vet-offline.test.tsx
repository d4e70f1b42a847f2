import { insertPet } from '@dev/fakes/api/pets'
import type { Tables } from '@dev/fakes/api/tables'
import { insertVetRecord, upsertVetInfo } from '@dev/fakes/api/vet'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  triggerEvent,
} from '@/__tests__/render-app'
import { attachPhoto, openEditForm, openNewRecordForm, openVetTab } from '@/__tests__/vet-actions'

let services: FakeServices
let tables: Tables
beforeEach(() => {
  services = new FakeServices()
  tables = services.http.tables
})

function setOnline(isOnline: boolean) {
  return triggerEvent(() => services.network.setOnline(isOnline))
}

test('a Vet tab that was never opened is readable after a restart with no connection', async () => {
  const petId = insertPet(tables).id
  insertVetRecord(tables, petId)
  upsertVetInfo(tables, petId, { clinicName: 'Riverside Vets' })
  await renderApp(services)

  await setOnline(false)
  await restartApp(services)
  await openVetTab()

  expect(screen.getByText('Riverside Vets')).toBeOnTheScreen()
  expect(screen.getByText('Rabies')).toBeOnTheScreen()
})

test('attachments are cached for a pet whose card is off screen', async () => {
  for (let index = 0; index < 30; index++) insertPet(tables)
  insertVetRecord(tables, insertPet(tables).id, { attachmentPhotoId: 'photo' })

  await renderApp(services)

  expect([...services.imageCache.cacheKeys]).toEqual(['photo-640', 'photo-2048'])
})

test('a pet and a record created offline are sent after a restart and reconnect', async () => {
  await renderApp(services)
  await setOnline(false)
  await pressButton('Add pet')
  await fillField('Name', 'Biscuit')
  await pressButton('Save')
  await pressControl('tab', 'Vet')
  await openNewRecordForm()
  await attachPhoto()
  await pressButton('Save')

  await restartApp(services)
  await setOnline(true)

  const [attachmentPhotoId] = tables.photos.keys()
  expect([...tables.vetRecords.values()]).toMatchObject([{ title: 'Rabies', attachmentPhotoId }])
})

describe('a new record with an attachment', () => {
  beforeEach(async () => {
    insertPet(tables)
    await renderApp(services)
    await openVetTab()
    await openNewRecordForm()
    await attachPhoto()
  })

  test('is listed while offline', async () => {
    await setOnline(false)
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Rabies' })).toBeOnTheScreen()
  })

  test.each(['Add vet record “Rabies”', 'Attach photo to “Rabies”'])(
    'leaves no photo on the server if %s is discarded',
    async description => {
      await setOnline(false)
      await pressButton('Save')
      await pressButton(/3 changes/)

      await pressButton(`Discard: ${description}`)
      await pressButton('Discard change')
      await setOnline(true)

      expect(tables.photos.size).toBe(0)
    }
  )

  test('has its photo cached after the upload', async () => {
    await pressButton('Save')

    const [photoId] = tables.photos.keys()
    expect(services.imageCache.cacheKeys).toContain(`${photoId}-2048`)
  })

  test('keeps its text if the upload is rejected', async () => {
    services.http.scriptError('POST /pets/{pet_id}/photos', 422)

    await pressButton('Save')

    expect([...tables.vetRecords.values()]).toMatchObject([
      { title: 'Rabies', attachmentPhotoId: null },
    ])
  })

  test('gets its photo when a rejected upload is retried', async () => {
    const restoreRoute = services.http.scriptError('POST /pets/{pet_id}/photos', 422)
    await pressButton('Save')

    restoreRoute()
    await pressButton(/1 change couldn’t be saved/)
    await pressButton('Retry')

    const [attachmentPhotoId] = tables.photos.keys()
    expect([...tables.vetRecords.values()]).toMatchObject([{ attachmentPhotoId }])
  })
})

test('a photo for a record that another device deleted is deleted too', async () => {
  insertVetRecord(tables, insertPet(tables).id)
  await renderApp(services)
  await openVetTab()
  await openEditForm()
  await attachPhoto()

  tables.vetRecords.clear()
  await pressButton('Save')

  expect(services.http.listRequests('POST /pets/{pet_id}/photos')).toHaveLength(1)
  expect(tables.photos.size).toBe(0)
})
