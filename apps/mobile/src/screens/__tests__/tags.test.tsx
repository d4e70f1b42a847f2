import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  triggerEvent,
} from '@/__tests__/render-app'

let services: FakeServices
beforeEach(async () => {
  services = new FakeServices()
  insertPet(services.http.tables)
  await renderApp(services)
})

async function openQrTab() {
  await pressButton('Biscuit')
  await pressControl('tab', 'QR')
}

test('the preview opens the tag link in the browser', async () => {
  await openQrTab()

  await pressButton('See what a finder sees')

  expect(services.links.openedUrls).toEqual(['https://trotback.example/t/7K3MQ9XW2B?preview=1'])
})

test('regenerating offline keeps the code and says why', async () => {
  await openQrTab()
  await triggerEvent(() => services.network.setOnline(false))

  await pressButton('Regenerate code')
  await pressButton('Regenerate')

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
  expect(screen.getByText('7K3MQ-9XW2B')).toBeOnTheScreen()
})

test('a pet created offline says that its code will appear', async () => {
  await triggerEvent(() => services.network.setOnline(false))
  await pressButton('Add pet')
  await fillField('Name', 'Rex')
  await pressButton('Save')

  await pressControl('tab', 'QR')

  expect(screen.getByText('Rex’s code will appear when you’re online.')).toBeOnTheScreen()
})
