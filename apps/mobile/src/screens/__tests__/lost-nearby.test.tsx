import { insertNearbyReport } from '@dev/fakes/api/nearby-reports'
import { FakeServices } from '@dev/fakes/services'
import { FlashList } from '@shopify/flash-list'
import { fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import {
  advanceTime,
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
  insertNearbyReport(services.http.tables, { name: 'Rufus' })
})

async function openLostNearby() {
  await renderApp(services)
  await pressControl('tab', 'Lost Nearby')
}

async function reopenTab() {
  await pressControl('tab', 'My Pets')
  await pressControl('tab', 'Lost Nearby')
}

async function searchPlace(text: string) {
  await fillField('Address, town or postcode', text)
  await advanceTime(300)
}

async function selectYork() {
  await searchPlace('yor')
  await pressButton('York, England, United Kingdom')
}

function getLastQuery() {
  return services.http.listRequests('GET /lost').at(-1)?.query
}

describe('the list', () => {
  test('shows species, distance, area and time lost', async () => {
    const lastSeenAt = new Date(Date.now() - 40 * 60_000).toISOString()
    insertNearbyReport(services.http.tables, { name: 'Koda', breed: 'Beagle', lastSeenAt })
    await openLostNearby()

    expect(screen.getByRole('button', { name: /Koda/ })).toHaveTextContent(
      /2 km.*Dog · Beagle.*Near Pudsey.*Lost 40 minutes ago/
    )
  })

  test('uses the account’s distance unit', async () => {
    services.http.tables.account.distanceUnit = 'mi'
    await openLostNearby()

    expect(screen.getByText('1 mi')).toBeOnTheScreen()
  })

  test('labels the distance of a typed place as to its centre', async () => {
    insertNearbyReport(services.http.tables, { locationSource: 'place' })
    await openLostNearby()

    expect(screen.getByText('2 km to centre')).toBeOnTheScreen()
  })

  test('marks the viewer’s own pet', async () => {
    insertNearbyReport(services.http.tables, { name: 'Mango', isOwnPet: true })
    await openLostNearby()

    expect(screen.getByRole('button', { name: /Your pet/ })).toHaveTextContent(/Mango/)
  })

  test('requests the chosen species', async () => {
    await openLostNearby()
    await pressControl('radio', 'Cats')

    expect(getLastQuery()).toMatchObject({ species: 'cat' })
  })

  test('requests the next page at its end', async () => {
    for (let index = 0; index < 30; index++) insertNearbyReport(services.http.tables)
    await openLostNearby()

    await triggerEvent(() => fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached'))

    expect(getLastQuery()).toMatchObject({ cursor: '30' })
  })

  test('shows a new report after a pull', async () => {
    await openLostNearby()
    insertNearbyReport(services.http.tables, { name: 'Koda' })

    await triggerEvent(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'))

    expect(screen.getByText('Koda')).toBeOnTheScreen()
  })

  test('drops a found pet when the tab is reopened', async () => {
    await openLostNearby()
    services.http.tables.nearbyReports = []
    await reopenTab()

    expect(screen.getByText('No pets reported lost within 10 km.')).toBeOnTheScreen()
  })

  test('offers a wider radius when empty', async () => {
    services.http.tables.nearbyReports = []
    await openLostNearby()
    await pressButton('Look within 25 km')

    expect(getLastQuery()).toMatchObject({ radius: '25' })
  })

  test('says that it is offline', async () => {
    services.http.isReachable = false
    await openLostNearby()

    expect(screen.getByRole('heading', { name: 'Offline — try again' })).toBeOnTheScreen()
  })

  test('keeps its rows if a refetch fails', async () => {
    await openLostNearby()
    services.http.isReachable = false
    await reopenTab()

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
    expect(screen.getByText('Rufus')).toBeOnTheScreen()
  })
})

describe('the search area', () => {
  test('follows the device', async () => {
    await openLostNearby()
    services.location.coordinates = { lat: 51.5, lng: -0.12 }
    await reopenTab()

    expect(getLastQuery()).toEqual({ lat: '51.5', lng: '-0.12', radius: '10' })
  })

  test('is a typed town if permission is refused', async () => {
    services.location.promptResult = 'denied'
    await openLostNearby()
    await selectYork()

    expect(getLastQuery()).toMatchObject({ lat: '53.9576', lng: '-1.0827' })
  })

  test('is requested again after permission is revoked', async () => {
    await openLostNearby()
    services.location.permission = 'denied'
    await reopenTab()

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })

  test('is marked as the last known one after location is switched off', async () => {
    await openLostNearby()
    services.location.getCurrentCoordinates = () => Promise.reject(new Error('Location is off'))
    await reopenTab()

    expect(screen.getByText(/last known area/)).toBeOnTheScreen()
  })

  test('explains a position request that times out', async () => {
    services.location.getCurrentCoordinates = () => new Promise(() => undefined)
    await openLostNearby()
    await advanceTime(10_000)

    expect(screen.getByText(/Check that it’s switched on/)).toBeOnTheScreen()
  })

  test('ignores a position that arrives while the user types', async () => {
    services.location.getCurrentCoordinates = () =>
      new Promise(resolve => setTimeout(() => resolve({ lat: 51.5, lng: -0.12 }), 5000))
    await openLostNearby()
    await searchPlace('yor')
    await advanceTime(5000)

    expect(screen.getByDisplayValue('yor')).toBeOnTheScreen()
  })

  test('survives a restart', async () => {
    await openLostNearby()
    await pressButton('Headingley · within 10 km')
    await selectYork()
    await pressControl('radio', '50 km')
    await pressButton('Show lost pets')

    await restartApp(services)
    await pressControl('tab', 'Lost Nearby')

    expect(screen.getByText('York · within 50 km')).toBeOnTheScreen()
  })

  test('cannot be an unknown place', async () => {
    await openLostNearby()
    await pressButton('Headingley · within 10 km')
    await searchPlace('Atlantis')
    await pressButton('Show lost pets')

    expect(screen.getByText(/We couldn’t find that place/)).toBeOnTheScreen()
    expect(screen.getByText('Use your location or choose a place')).toBeOnTheScreen()
  })
})
