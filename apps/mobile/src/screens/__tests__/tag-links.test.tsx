import { insertPublicProfile } from '@dev/fakes/api/public-profiles'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  fillField,
  pressButton,
  renderApp,
  renderSignedOutApp,
  triggerEvent,
} from '@/__tests__/render-app'

const TAG_URL = 'https://trotback.example/t/7K3MQ9XW01'

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
  insertPublicProfile(services.http.tables)
})

describe.each([
  ['signed in', renderApp],
  ['signed out', renderSignedOutApp],
])('when %s', (_state, startApp) => {
  test('a launch link opens the profile', async () => {
    services.links.launchUrl = TAG_URL

    await startApp(services)

    expect(screen.getByText('I’m Mango')).toBeOnTheScreen()
  })

  test('a link opens the profile in the running app', async () => {
    await startApp(services)

    await triggerEvent(() => services.links.receiveUrl('trotback://t/7K3MQ9XW01'))

    expect(screen.getByText('I’m Mango')).toBeOnTheScreen()
  })
})

test('signing in does not reopen the launch link', async () => {
  services.links.launchUrl = TAG_URL
  await renderSignedOutApp(services)
  await pressButton('Back')

  await pressButton('Sign in')
  await fillField('Email', 'alex@example.com')
  await fillField('Password', 'correct horse')
  await pressButton('Sign in')

  expect(screen.getByRole('heading', { name: 'My Pets' })).toBeOnTheScreen()
})

test('a URL that is not a tag link is ignored', async () => {
  services.links.launchUrl = 'trotback://'

  await renderSignedOutApp(services)

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})
