import { insertPet } from '@dev/fakes/api/pets'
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

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

function listServerPets() {
  return [...services.http.tables.pets.values()]
}

describe('a new pet', () => {
  beforeEach(async () => {
    await renderApp(services)
    await pressButton('Add pet')
    await fillField('Name', 'Biscuit')
  })

  test('needs a name', async () => {
    await fillField('Name', '   ')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your pet’s name')
  })

  test('cannot be born in the future', async () => {
    services.datePicker.nextDate = new Date(2199, 0, 1)

    await pressButton('Birth date: Choose a date')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('A birth date can’t be in the future')
  })

  test('accepts an estimate with a decimal comma', async () => {
    await pressControl('radio', 'Estimate')
    await fillField('Years', '1,5')
    await pressButton('Save')

    expect(listServerPets()).toMatchObject([{ ageEstimateMonths: 18 }])
  })

  test('saved offline is sent with its cover after a restart and reconnect', async () => {
    await triggerEvent(() => services.network.setOnline(false))
    await pressButton('Add cover photo')
    await pressButton('Choose from library')
    await pressButton('Save')

    await restartApp(services)
    await triggerEvent(() => services.network.setOnline(true))

    const [photoId] = services.http.tables.photos.keys()
    expect(listServerPets()).toMatchObject([{ name: 'Biscuit', coverPhotoId: photoId }])
  })

  test('asks before publishing a phone number', async () => {
    await fillField('Colour and markings', 'Golden, call 07700 900123')
    await pressButton('Save')

    expect(screen.getByText('Make your contact details public?')).toBeOnTheScreen()
  })

  test('asks before discarding what was typed', async () => {
    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('offers Settings when the camera is refused', async () => {
    services.photoPicker.isDenied = true

    await pressButton('Add cover photo')
    await pressButton('Take a photo')
    await pressButton('Open Settings')

    expect(services.links.openedUrls).toEqual(['app-settings:'])
  })
})

describe('a saved pet', () => {
  beforeEach(async () => {
    insertPet(services.http.tables, { ageEstimateMonths: 24, ageEstimatedOn: '2020-01-01' })
    await renderApp(services)
    await pressButton('Biscuit')
    await pressButton('Edit Biscuit')
  })

  test('is listed after a restart with no connection', async () => {
    services.http.isReachable = false

    await restartApp(services)

    expect(screen.getByRole('button', { name: 'Biscuit' })).toBeOnTheScreen()
  })

  test('is edited by sending only the changed fields', async () => {
    await fillField('Name', 'Rex')
    await pressControl('switch', 'Age')
    await pressButton('Save')

    expect(services.http.listRequests('PATCH /pets/{pet_id}')[0]?.body).toEqual({
      name: 'Rex',
      publicFieldChanges: { age: true },
      editedAt: expect.any(String) as string,
    })
  })

  test('is deleted after confirmation', async () => {
    await pressButton('Delete pet')
    await pressButton('Delete')

    expect(listServerPets()).toEqual([])
    expect(screen.getByText('Add your first pet')).toBeOnTheScreen()
  })
})
