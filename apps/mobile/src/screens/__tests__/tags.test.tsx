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
import { DRAW_DELAY_MS } from '@/components/artwork/ArtworkRenderer'
import { commonText } from '@/i18n/common'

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

test.each([
  ['Share', { action: 'share', fileName: 'Tag-for-Biscuit.png' }],
  ['Save', { action: 'save', fileName: 'Tag-for-Biscuit.png' }],
  ['Print', { action: 'print', fileName: 'Tags-for-Biscuit.png' }],
])('%s works offline', async (label, expectedOutput) => {
  await openQrTab()
  await triggerEvent(() => services.network.setOnline(false))

  await pressButton(label)
  await advanceTime(DRAW_DELAY_MS)

  expect(services.artwork.outputs).toEqual([expectedOutput])
})

test('a refused save offers Settings', async () => {
  services.artwork.promptResult = 'denied'
  await openQrTab()

  await pressButton('Save')
  await advanceTime(DRAW_DELAY_MS)
  await pressButton('Open Settings')

  expect(services.links.openedUrls).toEqual(['app-settings:'])
})

test('a failed capture shows an error and frees the button', async () => {
  services.artwork.captureView = () => Promise.reject(new Error('Out of memory'))
  await openQrTab()

  await pressButton('Print')
  await advanceTime(DRAW_DELAY_MS)

  expect(screen.getByText(commonText.unexpectedError)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled()
})
