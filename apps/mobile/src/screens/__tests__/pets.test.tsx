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

  test('keeps its form open for a birth year that the server would reject', async () => {
    services.datePicker.nextDate = new Date(1024, 0, 1)

    await pressButton('Birth date: Choose a date')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Check the year of this date')
  })

  test.each([
    ['1,5', 18],
    [' 2. ', 24],
    ['３', 36],
  ])('accepts an estimate of "%s" years', async (text, ageEstimateMonths) => {
    await pressControl('radio', 'Estimate')
    await fillField('Years', text)
    await pressButton('Save')

    expect(listServerPets()).toMatchObject([{ ageEstimateMonths }])
  })

  test('refuses an estimate that is not a number', async () => {
    await pressControl('radio', 'Estimate')
    await fillField('Months', 'six')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number')
  })

  test('opens its profile with no toast over the notification prompt', async () => {
    await pressButton('Save')

    expect(screen.getByText('At home')).toBeOnTheScreen()
    expect(screen.queryByRole('alert')).toBeNull()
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

  test('keeps its age if the other age mode is selected and left empty', async () => {
    await pressControl('radio', 'Birth date')
    await pressButton('Save')

    expect(listServerPets()).toMatchObject([{ ageEstimateMonths: 24 }])
  })

  test('loses its age if the estimate is cleared', async () => {
    await fillField('Years', '')
    await fillField('Months', '')
    await pressButton('Save')

    expect(listServerPets()).toMatchObject([{ ageEstimateMonths: null }])
  })

  test('is deleted after confirmation', async () => {
    await pressButton('Delete pet')
    await pressButton('Delete')

    expect(listServerPets()).toEqual([])
    expect(screen.getByText('Add your first pet')).toBeOnTheScreen()
  })
})

describe('an edit saved offline', () => {
  const PUBLIC_WARNING = /stays public until you’re back online/

  beforeEach(async () => {
    insertPet(services.http.tables, {
      coverPhotoId: 'cover',
      colour: 'Golden',
      medicalAlertPublic: 'Diabetic',
      publicFields: ['colour'],
    })
    await renderApp(services)
    await triggerEvent(() => services.network.setOnline(false))
    await pressButton('Biscuit')
    await pressButton('Edit Biscuit')
  })

  test('warns that a hidden field stays public', async () => {
    await pressControl('switch', 'Colour and markings')
    await pressButton('Save')

    expect(screen.getByText(PUBLIC_WARNING)).toBeOnTheScreen()
  })

  test('warns that a cleared public text stays public', async () => {
    await fillField('Colour and markings', '')
    await pressButton('Save')

    expect(screen.getByText(PUBLIC_WARNING)).toBeOnTheScreen()
  })

  test('warns that a removed cover stays public', async () => {
    await pressButton('Change cover photo')
    await pressButton('Remove cover photo')
    await pressButton('Save')

    expect(screen.getByText(PUBLIC_WARNING)).toBeOnTheScreen()
  })

  test('does not warn about a cleared private text', async () => {
    await fillField('Medical alert', '')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Biscuit is saved')
  })
})
