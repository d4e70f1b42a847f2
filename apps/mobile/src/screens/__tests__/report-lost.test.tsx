import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  triggerEvent,
} from '@/__tests__/render-app'

const SEARCH_DEBOUNCE_MS = 200
const DELAY_MS = 3000
const CONFIRM_LABEL = 'Confirm and alert neighbours'
const DESCRIPTION_LABEL = 'What should people know?'

let services: FakeServices
beforeEach(async () => {
  services = new FakeServices()
  insertPet(services.http.tables)
  await renderApp(services)
})

async function openReportForm() {
  await pressButton('Biscuit')
  await pressButton('Mark as lost')
}

async function reportOpenPet() {
  await pressButton('Mark as lost')
  await pressButton(CONFIRM_LABEL)
}

function waitForDelay() {
  return new Promise(resolve => setTimeout(resolve, DELAY_MS))
}

function listReportBodies() {
  return services.http.listRequests('POST /pets/{pet_id}/lost-reports').map(({ body }) => body)
}

test('two taps report the pet at the device’s position', async () => {
  await pressButton('Biscuit')

  await reportOpenPet()

  expect(listReportBodies()).toMatchObject([{ ...services.location.coordinates, radiusKm: 10 }])
  expect(screen.getByText('Near Headingley · shown within 10 km')).toBeOnTheScreen()
})

describe('confirming before the position arrives', () => {
  beforeEach(async () => {
    const { coordinates } = services.location
    services.location.getCurrentCoordinates = () => waitForDelay().then(() => coordinates)
    await openReportForm()
    await pressButton(CONFIRM_LABEL)
  })

  test('sends the report once it arrives', async () => {
    await advanceTime(DELAY_MS)

    expect(listReportBodies()).toMatchObject([services.location.coordinates])
  })

  test('sends nothing if the user goes back meanwhile', async () => {
    await pressButton('Back')

    await advanceTime(DELAY_MS)

    expect(listReportBodies()).toEqual([])
  })
})

test('a response that arrives after going back leaves the pet open', async () => {
  await openReportForm()
  const sendRequest = services.http.sendRequest.bind(services.http)
  services.http.sendRequest = request => waitForDelay().then(() => sendRequest(request))
  await pressButton(CONFIRM_LABEL)
  await pressButton('Back')

  await advanceTime(DELAY_MS)

  expect(screen.getByRole('button', { name: 'Mark as found' })).toBeOnTheScreen()
})

test('a refused position request keeps the typed address', async () => {
  services.location.promptResult = 'denied'
  await openReportForm()
  await fillField('Address, town or postcode', '12 High St, York')

  await pressButton('Use my location')

  expect(screen.getByDisplayValue('12 High St, York')).toBeOnTheScreen()
})

test('the report carries the chosen time, radius and description', async () => {
  const lastSeenAt = '2025-03-01T18:30:00.000Z'
  services.datePicker.nextDate = new Date(lastSeenAt)
  await openReportForm()

  await pressButton('Last seen: Just now')
  await pressControl('radio', '25 km')
  await fillField(DESCRIPTION_LABEL, ' Red collar ')
  await pressButton(CONFIRM_LABEL)

  expect(listReportBodies()).toMatchObject([
    { lastSeenAt, radiusKm: 25, description: 'Red collar' },
  ])
})

test('with location refused, the form asks for a place', async () => {
  services.location.promptResult = 'denied'
  await openReportForm()

  await pressButton(CONFIRM_LABEL)

  expect(screen.getByText('Use your location or choose a place')).toBeOnTheScreen()
})

test('a typed town replaces the device’s position', async () => {
  await openReportForm()

  await fillField('Address, town or postcode', 'York')
  await advanceTime(SEARCH_DEBOUNCE_MS)
  await pressButton(/^York/)
  await pressButton(CONFIRM_LABEL)

  expect(listReportBodies()).toMatchObject([{ lat: 53.9576, locationSource: 'place' }])
})

test('a phone number is not published without confirmation', async () => {
  await openReportForm()
  await fillField(DESCRIPTION_LABEL, 'Ring 07700 900123')

  await pressButton(CONFIRM_LABEL)
  await pressButton('Keep editing')

  expect(listReportBodies()).toEqual([])
})

test('reporting offline keeps the form', async () => {
  await openReportForm()
  await fillField(DESCRIPTION_LABEL, 'Red collar')
  await triggerEvent(() => services.network.setOnline(false))

  await pressButton(CONFIRM_LABEL)

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Red collar')).toBeOnTheScreen()
})

test('an edit after a failed attempt is also sent as an update', async () => {
  const clearError = services.http.scriptError('POST /pets/{pet_id}/lost-reports', 503)
  await openReportForm()
  await pressButton(CONFIRM_LABEL)
  clearError()

  await fillField(DESCRIPTION_LABEL, 'Red collar')
  await pressButton(CONFIRM_LABEL)

  expect(services.http.listRequests('PATCH /lost-reports/{report_id}')).toMatchObject([
    { body: { description: 'Red collar' } },
  ])
})

test('leaving an untouched form needs no confirmation', async () => {
  await openReportForm()

  await pressButton('Back')

  expect(screen.getByRole('button', { name: 'Mark as lost' })).toBeOnTheScreen()
})

test('the pet’s queued create is sent before its report', async () => {
  const clearError = services.http.scriptError('POST /pets', 503)
  await pressButton('Add pet')
  await fillField('Name', 'Rex')
  await pressButton('Save')
  clearError()

  await reportOpenPet()

  expect(screen.getByText('Rex is now on Lost Nearby')).toBeOnTheScreen()
})

describe('while edits of the pet fail', () => {
  beforeEach(async () => {
    services.http.scriptError('PATCH /pets/{pet_id}', 503)
    await pressButton('Biscuit')
    await pressButton('Edit Biscuit')
  })

  test('a queued public-field change blocks the report', async () => {
    await pressControl('switch', 'Breed')
    await pressButton('Save')

    await reportOpenPet()

    expect(listReportBodies()).toEqual([])
    expect(screen.getByText('Something went wrong. Please try again')).toBeOnTheScreen()
  })

  test('another queued edit does not block the report', async () => {
    await fillField('Microchip number', '985112004567321')
    await pressButton('Save')

    await reportOpenPet()

    expect(listReportBodies()).toHaveLength(1)
  })
})
