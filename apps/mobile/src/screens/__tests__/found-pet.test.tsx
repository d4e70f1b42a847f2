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

async function submitCode(text: string) {
  await fillField('Or type the code', text)
  await pressButton('Find this pet')
}

function scanText(text: string) {
  return triggerEvent(() => services.scanner.camera!.onScan(text))
}

describe('when signed out', () => {
  beforeEach(async () => {
    await renderSignedOutApp(services)
    await pressButton('I found a pet')
  })

  test('a typed code opens the profile', async () => {
    await submitCode('7k3mq 9xwol')

    expect(screen.getByRole('heading', { name: 'I’m Mango' })).toBeOnTheScreen()
  })

  test('a malformed code shows an error', async () => {
    await submitCode('7K3MQ')

    expect(screen.getByText(/Enter the 10 letters and numbers/)).toBeOnTheScreen()
  })

  test('an inactive code stays in the field for correction', async () => {
    await submitCode('7K3MQ-9XW02')

    await pressButton('Try another code')

    expect(screen.getByDisplayValue('7K3MQ-9XW02')).toBeOnTheScreen()
  })

  test('a scanned tag opens the profile', async () => {
    await pressButton('Scan the tag')

    await scanText(TAG_URL)

    expect(screen.getByRole('heading', { name: 'I’m Mango' })).toBeOnTheScreen()
  })

  test('a foreign QR code shows a message', async () => {
    await pressButton('Scan the tag')

    await scanText('https://other.example/menu')

    expect(screen.getByText(/isn’t a Trotback tag/)).toBeOnTheScreen()
  })

  test('the camera is off behind another screen', async () => {
    await pressButton('Scan the tag')

    await scanText(TAG_URL)

    expect(services.scanner.camera).toBeNull()
  })

  test('the torch button turns the torch on', async () => {
    await pressButton('Scan the tag')

    await pressButton('Turn torch on')

    expect(services.scanner.camera?.isTorchOn).toBe(true)
  })

  test('the camera restarts with the torch off', async () => {
    await pressButton('Scan the tag')
    await pressButton('Turn torch on')
    await scanText(TAG_URL)

    await pressButton('Back')

    expect(services.scanner.camera?.isTorchOn).toBe(false)
  })

  test.each(['denied', 'undetermined'] as const)(
    'a refusal that leaves the permission %s offers Settings',
    async promptResult => {
      services.scanner.promptResult = promptResult

      await pressButton('Scan the tag')

      expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
    }
  )

  test('a camera failure points to the code field', async () => {
    await pressButton('Scan the tag')

    await triggerEvent(() => services.scanner.camera!.onError())

    expect(screen.getByText(/The camera didn’t start/)).toBeOnTheScreen()
  })
})

test('a signed-in finder of a pet with no tag can go to Lost Nearby', async () => {
  await renderApp(services)
  await pressButton('I found a pet')

  await pressButton('See pets lost nearby')

  expect(screen.getByRole('heading', { name: 'Lost Nearby' })).toBeOnTheScreen()
})
