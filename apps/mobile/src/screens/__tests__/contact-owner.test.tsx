import { buildMessage } from '@dev/fakes/api/messaging'
import { buildPublicLostReport, insertPublicProfile } from '@dev/fakes/api/public-profiles'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderSignedOutApp,
  restartApp,
  triggerEvent,
} from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'

const MESSAGE_ROUTE = 'POST /public/{code}/messages'

let services: FakeServices
beforeEach(async () => {
  services = new FakeServices()
  const { code } = insertPublicProfile(services.http.tables, {
    lostReport: buildPublicLostReport(),
  })
  await renderSignedOutApp(services)
  await triggerEvent(() => services.links.receiveUrl(`trotback://t/${code}`))
})

function listSentMessages() {
  return services.http
    .listRequests(MESSAGE_ROUTE)
    .map(request => request.body as Schemas['MessageCreateRequest'])
}

async function sendPresetMessage() {
  await pressControl('radio', 'I have Mango')
  await pressButton('Send to owner')
}

function toggleLocation() {
  return pressControl('switch', /Share my location/)
}

describe('the message', () => {
  test('leads to the conversation', async () => {
    await sendPresetMessage()

    expect(screen.getByRole('button', { name: 'Share link' })).toBeOnTheScreen()
  })

  test('is required', async () => {
    await fillField('Message', '   ')

    await pressButton('Send to owner')

    expect(screen.getByText('Write a message, or tap one above')).toBeOnTheScreen()
  })

  test('keeps typed text when the preset changes', async () => {
    await fillField('Message', 'By the gate')

    await pressControl('radio', 'I saw Mango')
    await pressControl('radio', 'I have Mango')

    expect(screen.getByDisplayValue('I have Mango with me. By the gate')).toBeOnTheScreen()
  })

  test('carries the name and contact details', async () => {
    await fillField('Your name (optional)', ' Sam ')
    await fillField('Phone or email (optional)', '07700 900123')

    await sendPresetMessage()

    expect(listSentMessages()).toMatchObject([{ senderName: 'Sam', contactShared: '07700 900123' }])
  })

  test('carries the time and location of a sighting', async () => {
    const seenAt = '2026-03-01T09:30:00.000Z'
    services.datePicker.nextDate = new Date(seenAt)
    await pressControl('radio', 'I saw Mango')
    await pressButton('When: Just now')
    await fillField('Where', 'Otley Road')

    await pressButton('Send to owner')

    expect(listSentMessages()).toMatchObject([{ seenAt, seenLocation: 'Otley Road' }])
  })

  test('is not discarded without a question', async () => {
    await fillField('Message', 'By the gate')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })
})

test('a response that arrives after the user left does not replace the current screen', async () => {
  const sendRequest = services.http.sendRequest.bind(services.http)
  services.http.sendRequest = request =>
    new Promise(resolve => setTimeout(() => resolve(sendRequest(request)), 3000))
  await sendPresetMessage()
  await pressButton('Back')
  await pressButton('Discard')

  await advanceTime(3000)

  expect(screen.getByText('Your conversations')).toBeOnTheScreen()
})

describe('a failed send', () => {
  test('keeps the form while offline', async () => {
    services.http.isReachable = false

    await sendPresetMessage()

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('I have Mango with me.')).toBeOnTheScreen()
  })

  test('shows the server’s error for a field', async () => {
    const fields = { contactShared: 'Enter one phone number or email' }
    services.http.scriptError(MESSAGE_ROUTE, 422, { fields })

    await sendPresetMessage()

    expect(screen.getByText(fields.contactShared)).toBeOnTheScreen()
  })

  test('is retried with the same id', async () => {
    services.http.scriptError(MESSAGE_ROUTE, 503)
    await sendPresetMessage()

    await pressButton('Send to owner')

    const [firstMessage, secondMessage] = listSentMessages()
    expect(secondMessage!.id).toBe(firstMessage!.id)
  })

  test('gets a new id after an edit', async () => {
    services.http.scriptError(MESSAGE_ROUTE, 503)
    await sendPresetMessage()

    await fillField('Message', 'Now by the gate')
    await pressButton('Send to owner')

    expect(new Set(listSentMessages().map(({ id }) => id)).size).toBe(2)
  })
})

describe('the location', () => {
  test('is sent when switched on', async () => {
    await toggleLocation()

    await sendPresetMessage()

    expect(listSentMessages()).toMatchObject([services.location.coordinates])
  })

  test('is not sent after being switched off again', async () => {
    await toggleLocation()
    await toggleLocation()

    await sendPresetMessage()

    expect(listSentMessages()[0]).not.toHaveProperty('lat')
  })

  test('does not block sending while it is pending', async () => {
    services.location.getCurrentCoordinates = () => new Promise(() => undefined)
    await toggleLocation()

    await sendPresetMessage()

    expect(screen.getByText(/Sent without your location/)).toBeOnTheScreen()
  })

  test('times out after 10 seconds', async () => {
    services.location.getCurrentCoordinates = () => new Promise(() => undefined)
    await toggleLocation()

    await advanceTime(10_000)

    expect(screen.getByText('Couldn’t get it. You can still send.')).toBeOnTheScreen()
  })

  test('offers Settings when refused', async () => {
    services.location.promptResult = 'denied'

    await toggleLocation()

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

describe('after a restart, the conversation', () => {
  beforeEach(sendPresetMessage)

  test('opens from Welcome with the unread reply', async () => {
    const [thread] = services.http.tables.finderThreads.values()
    thread!.messages.push(buildMessage({ from: 'owner', body: 'On my way' }))
    await restartApp(services)

    await pressButton('Mango, 1 unread, On my way')

    expect(screen.getByRole('heading', { name: 'Mango' })).toBeOnTheScreen()
  })

  test('is listed offline', async () => {
    services.http.isReachable = false

    await restartApp(services)

    expect(screen.getByRole('button', { name: 'Mango, Open the conversation' })).toBeOnTheScreen()
  })

  test('can be removed from the device', async () => {
    await restartApp(services)

    await pressButton('Remove the conversation about Mango')
    await pressButton('Remove')

    expect(screen.queryByText('Your conversations')).not.toBeOnTheScreen()
  })
})
