import { insertThread } from '@dev/fakes/api/messaging'
import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { pressButton, pressControl, renderApp, triggerEvent } from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'

let services: FakeServices
let account: Schemas['AccountResponse']
beforeEach(() => {
  services = new FakeServices()
  account = services.http.tables.account
})

async function openAccount() {
  await renderApp(services)
  await pressControl('tab', 'Account')
}

describe('the notifications switch', () => {
  const name = /^Notifications/

  test('turns pushes off for the account', async () => {
    services.push.permission = 'granted'
    await openAccount()

    await pressControl('switch', name)

    expect(account.notificationsEnabled).toBe(false)
  })

  test('asks for the system permission and registers the device', async () => {
    account.notificationsEnabled = false
    await openAccount()

    await pressControl('switch', name)

    expect(screen.getByRole('switch', { name })).toBeChecked()
    expect(services.http.tables.pushTokens).toHaveLength(1)
  })

  test('stays off and gives the reason if the permission is refused', async () => {
    services.push.promptResult = 'denied'
    await openAccount()

    await pressControl('switch', name)

    expect(screen.getByRole('switch', { name })).not.toBeChecked()
    expect(screen.getByText(/Your phone is blocking/)).toBeOnTheScreen()
  })

  test('opens Settings if the permission was refused earlier', async () => {
    services.push.permission = 'denied'
    await openAccount()

    await pressControl('switch', name)

    expect(services.links.openedUrls).toEqual(['app-settings:'])
  })

  test('stays on when the change cannot be sent', async () => {
    services.push.permission = 'granted'
    await openAccount()
    await triggerEvent(() => services.network.setOnline(false))

    await pressControl('switch', name)

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
    expect(screen.getByRole('switch', { name })).toBeChecked()
  })
})

test('the Inbox offers to turn the account’s notifications back on', async () => {
  services.push.permission = 'granted'
  account.notificationsEnabled = false
  insertThread(services.http.tables, insertPet(services.http.tables).id)
  await renderApp(services)
  await pressControl('tab', /^Inbox/)

  await pressButton('Turn on notifications')

  expect(account.notificationsEnabled).toBe(true)
})

describe('lost pet alerts', () => {
  const name = /^Lost pets near home/

  test('turn on with the device’s location as home', async () => {
    const { lat, lng } = services.location.coordinates
    await openAccount()
    await pressControl('switch', name)

    await pressButton(/Use my location/)
    await pressButton('Turn on alerts')

    expect(account).toMatchObject({ lostAlertsEnabled: true, homeLat: lat, homeLng: lng })
  })

  test('stay off without a home area', async () => {
    await openAccount()
    await pressControl('switch', name)

    await pressButton('Turn on alerts')

    expect(screen.getByText('Use your location, or pick a town or postcode')).toBeOnTheScreen()
    expect(account.lostAlertsEnabled).toBe(false)
  })

  test('show the home area by name', async () => {
    Object.assign(account, { lostAlertsEnabled: true, homeAreaLabel: 'Headingley' })

    await openAccount()

    expect(screen.getByText('Headingley')).toBeOnTheScreen()
  })

  test('turn off with one tap', async () => {
    account.lostAlertsEnabled = true
    await openAccount()

    await pressControl('switch', name)

    expect(account.lostAlertsEnabled).toBe(false)
  })
})

test('the chosen alert radius is saved', async () => {
  await openAccount()
  await pressButton(/^Alert radius/)

  await pressControl('radio', '25 km')
  await pressButton('Save')

  expect(account.alertRadiusKm).toBe(25)
})

test('choosing miles converts the displayed radius', async () => {
  await openAccount()

  await pressControl('radio', 'Miles')

  expect(screen.getByText(/^6 mi/)).toBeOnTheScreen()
})

describe('the time zone', () => {
  test('is stored at start', async () => {
    services.deviceInfo.getTimeZone = () => 'Europe/London'

    await renderApp(services)

    expect(account.timeZone).toBe('Europe/London')
  })

  test('is updated when the device reconnects in another zone', async () => {
    await renderApp(services)
    await triggerEvent(() => services.network.setOnline(false))
    services.deviceInfo.getTimeZone = () => 'Asia/Calcutta'

    await triggerEvent(() => services.network.setOnline(true))

    expect(account.timeZone).toBe('Asia/Calcutta')
  })

  test('is not sent if it is unchanged', async () => {
    await renderApp(services)

    expect(services.http.listRequests('PATCH /account')).toEqual([])
  })
})
