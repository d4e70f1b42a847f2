import { FakeServices } from '@dev/fakes/services'

import { renderApp, renderSignedOutApp } from './render-app'

test('the splash screen hides once the session has loaded', async () => {
  const services = new FakeServices()

  await renderApp(services)

  expect(services.splashScreen.isVisible).toBe(false)
})

test('the splash screen stays while the session loads', async () => {
  const services = new FakeServices()
  services.secureStorage.getItem = () => new Promise(() => undefined)

  await renderSignedOutApp(services)

  expect(services.splashScreen.isVisible).toBe(true)
})

test('the splash screen hides if the session fails to load', async () => {
  const services = new FakeServices()
  services.installation.isNew = () => {
    throw new Error('Read failed')
  }
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation()

  await renderSignedOutApp(services)
  consoleError.mockRestore()

  expect(services.splashScreen.isVisible).toBe(false)
})
