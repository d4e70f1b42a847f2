import { insertPet } from '@dev/fakes/api/pets'
import { insertPhoto } from '@dev/fakes/api/photos'
import type { Tables } from '@dev/fakes/api/tables'
import { insertVetRecord } from '@dev/fakes/api/vet'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { renderSignedOutApp } from './render-app'
// Phones hold this data, so never edit it. A new format needs a migration and a new fixture.
import storedData from './stored-format-v1.json'

let services: FakeServices
let tables: Tables
beforeEach(() => {
  services = new FakeServices()
  tables = services.http.tables
  for (const serviceName of ['secureStorage', 'storage'] as const) {
    for (const [key, value] of Object.entries(storedData[serviceName]))
      services[serviceName].values.set(key, JSON.stringify(value))
  }
})

test('the session and cache of format 1 open with no connection', async () => {
  services.http.isReachable = false

  await renderSignedOutApp(services)

  expect(screen.getByText('Biscuit')).toBeOnTheScreen()
})

describe('the outbox of format 1', () => {
  beforeEach(async () => {
    for (const id of ['pet-1', 'pet-2']) insertPet(tables, { id, publicFields: ['breed'] })
    for (const id of ['photo-1', 'photo-2']) insertPhoto(tables, 'pet-1', { id })
    insertVetRecord(tables, 'pet-1', { id: 'record-1' })
    await renderSignedOutApp(services)
  })

  test('sends its pet operations', () => {
    expect([...tables.pets.values()]).toMatchObject([
      { id: 'pet-1', breed: 'Beagle', publicFields: [] },
      { id: 'pet-3', name: 'Mochi' },
    ])
  })

  test('sends its photo operations, except a suspended and a rejected one', () => {
    expect([...tables.photos.values()]).toMatchObject([
      { id: 'photo-1', caption: 'At the beach', sortIndex: 1 },
      { id: 'photo-3', album: 'Walks', sortIndex: 0 },
    ])
  })

  test('sends its vet operations', () => {
    expect(tables.vetInfo.get('pet-1')).toMatchObject({ clinicName: 'Riverside Vets' })
    expect([...tables.vetRecords.values()]).toMatchObject([{ id: 'record-2', notes: 'Batch 42' }])
  })

  test('shows its rejection', () => {
    expect(screen.getByText('1 change couldn’t be saved.')).toBeOnTheScreen()
  })
})
