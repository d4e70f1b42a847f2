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

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

async function openAccount() {
  await renderApp(services)
  await pressControl('tab', 'Account')
}

async function changePassword() {
  await pressButton('Change password')
  await fillField('New password', 'a new long password')
  await pressButton('Send code')
  await fillField('6-digit code', '123 456')
  await pressButton('Confirm')
}

test.each(['alex@example.com', 'Trotback 1.2.3', 'Place names from GeoNames (CC BY 4.0)'])(
  'Account shows "%s"',
  async text => {
    await openAccount()

    expect(screen.getByText(text)).toBeOnTheScreen()
  }
)

test('the privacy notice opens in the browser', async () => {
  await openAccount()

  await pressControl('link', 'Privacy notice')

  expect(services.links.openedUrls).toEqual(['https://trotback.example/privacy'])
})

test('sign-out works when the account cannot load', async () => {
  services.http.scriptError('GET /account', 500)
  await openAccount()

  await pressButton('Sign out')

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})

describe('changing the password', () => {
  test('sends the password with the emailed code', async () => {
    await openAccount()

    await changePassword()

    expect(services.http.listRequests('POST /auth/verify')).toMatchObject([
      {
        headers: { authorization: 'Bearer token' },
        body: { email: 'alex@example.com', code: '123456', password: 'a new long password' },
      },
    ])
  })

  test('keeps a queued change', async () => {
    await renderApp(services)
    const removeError = services.http.scriptError('POST /pets', 503)
    await pressButton('Add pet')
    await fillField('Name', 'Biscuit')
    await pressButton('Save')
    await pressButton('Back')
    await pressControl('tab', 'Account')

    await changePassword()
    removeError()
    await advanceTime(5000)

    expect(services.http.tables.pets.size).toBe(1)
  })

  test('lets the user correct a refused password', async () => {
    services.http.scriptError('POST /auth/verify', 422, { fields: { password: 'Too common' } })
    await openAccount()

    await changePassword()

    expect(screen.getByText('Too common')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('a new long password')).toBeOnTheScreen()
  })
})

describe('the export', () => {
  test('is shared as a JSON file', async () => {
    insertPet(services.http.tables, { name: 'Biscuit' })
    await openAccount()

    await pressButton('Export my data')

    const [file] = services.sharing.sharedFiles
    expect(file!.fileName).toMatch(/^trotback-data-\d{4}-\d\d-\d\d\.json$/)
    expect(JSON.parse(file!.content)).toMatchObject({ pets: [{ name: 'Biscuit' }] })
  })

  test('is erased from the device at sign-out', async () => {
    await openAccount()
    await pressButton('Export my data')

    await pressButton('Sign out')

    expect(services.sharing.sharedFiles).toEqual([])
  })
})

describe('deleting the account', () => {
  beforeEach(async () => {
    insertPet(services.http.tables)
    await openAccount()
    await pressButton('Delete account')
  })

  test('signs out and erases the stored data', async () => {
    await pressButton('Delete everything')

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
    expect([...services.storage.values, ...services.secureStorage.values]).toEqual([])
  })

  test('sends nothing if cancelled', async () => {
    await pressButton('Cancel')

    expect(services.http.listRequests('DELETE /account')).toEqual([])
  })

  test('keeps the session when offline', async () => {
    await triggerEvent(() => services.network.setOnline(false))

    await pressButton('Delete everything')

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
    expect(screen.getByText('alex@example.com')).toBeOnTheScreen()
  })
})
