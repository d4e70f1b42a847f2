import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { fillField, pressButton, renderApp, restartApp } from './render-app'

let services: FakeServices
beforeEach(async () => {
  services = new FakeServices()
  services.installation.isInitialized = false
  await renderApp(services)
})

test('a session left in the keychain is not restored', () => {
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})

test('a session left in the keychain is ended on the server', () => {
  expect(services.http.listRequests('POST /auth/logout')).toMatchObject([
    { headers: { authorization: 'Bearer token' } },
  ])
})

test('a sign-in on the first launch survives a restart', async () => {
  await pressButton('Sign in')
  await fillField('Email', 'alex@example.com')
  await fillField('Password', 'correct horse')
  await pressButton('Sign in')

  await restartApp(services)

  expect(screen.getByRole('heading', { name: 'My Pets' })).toBeOnTheScreen()
})
