import { Linking } from 'react-native'

import { links } from '../links'

const TAG_URL = 'https://trotback.example/t/7K3MQ9XW01'
const nativeLinking = jest.mocked(Linking)

function waitForIncomingUrl() {
  return new Promise(resolve => links.subscribeToIncomingUrls(resolve))
}

test('the launch URL reaches the listener', async () => {
  nativeLinking.getInitialURL.mockResolvedValue(TAG_URL)

  expect(await waitForIncomingUrl()).toBe(TAG_URL)
})

test('a URL that the running app receives reaches the listener', async () => {
  nativeLinking.getInitialURL.mockResolvedValue(null)
  const incomingUrl = waitForIncomingUrl()
  const [, emitUrlEvent] = nativeLinking.addEventListener.mock.lastCall!

  emitUrlEvent({ url: TAG_URL })

  expect(await incomingUrl).toBe(TAG_URL)
})
