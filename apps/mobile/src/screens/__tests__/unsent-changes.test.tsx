import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { fillField, pressButton, renderApp, restartApp, triggerEvent } from '@/__tests__/render-app'
import type { Pet } from '@/lib/api/types'
import { OutboxQueue } from '@/lib/outbox/outbox-queue'
import { buildPetUpdate } from '@/lib/pets/form-operations'
import { UserStorage } from '@/lib/user-storage'

const EDIT_ROUTE = 'PATCH /pets/{pet_id}'

let services: FakeServices
let pet: Pet
beforeEach(async () => {
  services = new FakeServices()
  pet = insertPet(services.http.tables)
  await renderApp(services)
})

async function editPet() {
  await pressButton(/Biscuit/)
  await pressButton('Edit Biscuit')
  await fillField('Breed', 'Beagle')
  await pressButton('Save')
}

test('a change that is being sent shows no banner', async () => {
  services.http.sendRequest = () => new Promise(() => undefined)

  await editPet()

  expect(screen.queryByText(/1 change/)).toBeNull()
})

describe('offline', () => {
  beforeEach(() => triggerEvent(() => services.network.setOnline(false)))

  test('the banner shows without unsent changes', () => {
    expect(screen.getByText('You’re offline.')).toBeOnTheScreen()
  })

  test('the banner opens a list that names the pet', async () => {
    await editPet()

    await pressButton('Offline. 1 change will be sent later.')

    expect(screen.getByText('Edit profile')).toBeOnTheScreen()
    expect(screen.getByText('Biscuit')).toBeOnTheScreen()
  })

  test('the list mounts only the nearby rows of 500', async () => {
    const queue = new OutboxQueue(
      new UserStorage(services.storage, services.http.tables.account.id)
    )
    await queue.appendOperations(Array.from({ length: 500 }, () => buildPetUpdate(pet, {})))
    await restartApp(services)

    await pressButton(/500 changes/)

    expect(screen.getAllByText('Edit profile').length).toBeLessThan(30)
  })
})

describe('a failing change', () => {
  beforeEach(async () => {
    const restoreRoute = services.http.scriptError(EDIT_ROUTE, 500)
    await editPet()
    await pressButton(/1 change not sent yet/)
    restoreRoute()
  })

  test('is sent by Retry', async () => {
    await pressButton('Retry')

    expect(pet.breed).toBe('Beagle')
  })

  test('is never sent after Discard', async () => {
    await pressButton('Discard')
    await pressButton('Discard change')
    await restartApp(services)

    expect(pet.breed).toBeNull()
  })
})

describe('an edit of a pet that was deleted elsewhere', () => {
  beforeEach(async () => {
    await triggerEvent(() => services.network.setOnline(false))
    await editPet()
    services.http.tables.pets.clear()
    services.http.scriptError(EDIT_ROUTE, 404, { message: 'This pet is no longer available' })
    await triggerEvent(() => services.network.setOnline(true))
    await restartApp(services)
    await pressButton('1 change couldn’t be saved.')
  })

  test('keeps its reason and the pet’s name across a restart', () => {
    expect(screen.getByText('This pet is no longer available')).toBeOnTheScreen()
    expect(screen.getByText('Biscuit')).toBeOnTheScreen()
  })

  test('leaves the list when it is dismissed', async () => {
    await pressButton('Dismiss')

    expect(screen.getByText('Nothing left to send')).toBeOnTheScreen()
  })
})
