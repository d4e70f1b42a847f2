import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedOutApp,
  restartApp,
  triggerEvent,
} from '@/__tests__/render-app'

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

async function signInWithPassword() {
  await pressButton('Sign in')
  await fillField('Email', 'alex@example.com')
  await fillField('Password', 'correct horse')
  await pressButton('Sign in')
}

async function signUp() {
  await pressButton('Create account')
  await fillField('Email', ' alex@example.com ')
  await fillField('Password', 'correct horse')
  await pressButton('Send code')
  await fillField('6-digit code', '123 456')
  await pressButton('Confirm')
}

async function signOut() {
  await pressControl('tab', 'Account')
  await pressButton('Sign out')
}

describe('when signed out', () => {
  beforeEach(() => renderSignedOutApp(services))

  test('sign-up sends the password together with the code', async () => {
    await signUp()

    expect(services.http.listRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'alex@example.com', code: '123456', password: 'correct horse' } },
    ])
  })

  test('a password that the server refuses can be corrected beside the code', async () => {
    services.http.scriptError('POST /auth/verify', 422, { fields: { password: 'Too common' } })

    await signUp()

    expect(screen.getByText('Too common')).toBeOnTheScreen()
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse')
  })

  test('a wrong password shows the server’s reason', async () => {
    services.http.scriptError('POST /auth/password', 401, { message: 'No match' })

    await signInWithPassword()

    expect(screen.getByRole('alert')).toHaveTextContent('No match')
  })

  test('sign-in shows progress, then times out after 15 seconds', async () => {
    services.http.sendRequest = ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject))

    await signInWithPassword()
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy()
    await advanceTime(15_000)

    expect(screen.getByRole('alert')).toHaveTextContent('Offline — try again')
  })

  test('the session survives a restart', async () => {
    await signInWithPassword()

    await restartApp(services)

    expect(screen.getByText('Add your first pet')).toBeOnTheScreen()
  })
})

test('sign-out erases the user’s stored data', async () => {
  insertPet(services.http.tables)
  await renderApp(services)

  await signOut()

  expect([...services.storage.values.keys()]).toEqual([])
})

test('an offline sign-out reaches the server on reconnect', async () => {
  await renderApp(services)
  await pressControl('tab', 'Account')
  await triggerEvent(() => services.network.setOnline(false))
  await signOut()

  await triggerEvent(() => services.network.setOnline(true))

  expect(services.http.listRequests('POST /auth/logout')).toHaveLength(1)
})

describe('when the session expires with a queued pet', () => {
  beforeEach(async () => {
    await renderApp(services)
    const removeError = services.http.scriptError('POST /pets', 401, { code: 'unauthenticated' })
    await pressButton('Add pet')
    await fillField('Name', 'Biscuit')
    await pressButton('Save')
    removeError()
  })

  test('the same user’s sign-in sends the pet', async () => {
    await signInWithPassword()

    expect(services.http.tables.pets.size).toBe(1)
  })

  test('another user’s sign-in neither sends nor shows the pet', async () => {
    services.http.tables.account.id = 'user-2'

    await signInWithPassword()

    expect(services.http.tables.pets.size).toBe(0)
    expect(screen.getByText('Add your first pet')).toBeOnTheScreen()
  })
})

test('sign-up links to the terms', async () => {
  await renderSignedOutApp(services)
  await pressButton('Create account')

  await pressControl('link', 'Terms of use')

  expect(services.links.openedUrls).toEqual(['https://trotback.example/terms'])
})
