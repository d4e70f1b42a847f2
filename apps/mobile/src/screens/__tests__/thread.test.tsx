import { buildLostReport } from '@dev/fakes/api/lost-reports'
import { buildMessage, insertThread } from '@dev/fakes/api/messaging'
import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { fillField, pressButton, renderApp, triggerEvent } from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'
import type { Message } from '@/lib/messaging/threads'

const SEND_ROUTE = 'POST /threads/{thread_id}/messages'
const LAST_SEEN_POINT = { lat: 53.8193, lng: -1.5825 }
const SHARED_POINT = { lat: 53.8213, lng: -1.579 }

let services: FakeServices
let pet: Schemas['PetResponse']
beforeEach(() => {
  services = new FakeServices()
  pet = insertPet(services.http.tables)
})

async function openThread(message: Partial<Message> = {}) {
  const thread = insertThread(services.http.tables, pet.id, message)
  services.push.tapNotification({ type: 'message', threadId: thread.id })
  await renderApp(services)
  return thread
}

async function sendReply(text = 'On my way') {
  await fillField('Write a reply', text)
  await pressButton('Send')
}

function emitThreadChange() {
  return triggerEvent(() => services.realtime.emitEvent('thread_changed'))
}

describe('composer', () => {
  test('a quick reply is sent under the pet’s name', async () => {
    await openThread()

    await pressButton('Can you stay with Biscuit?')
    await pressButton('Send')

    expect(screen.getByText(/Sent as Biscuit/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('')
  })

  test('a failed send keeps its text', async () => {
    await openThread()
    services.http.isReachable = false

    await sendReply()

    expect(screen.getByRole('alert', { name: 'Offline — try again' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('On my way')
  })

  test('a retry repeats the message id', async () => {
    await openThread()
    services.http.scriptError(SEND_ROUTE, 503)

    await sendReply()
    await pressButton('Send')

    const [firstRequest, secondRequest] = services.http.listRequests(SEND_ROUTE)
    expect(secondRequest!.body).toEqual(firstRequest!.body)
  })

  test('the same text sent twice gets two ids', async () => {
    const thread = await openThread()

    await sendReply('Yes')
    await sendReply('Yes')

    expect(new Set(thread.messages.map(({ id }) => id)).size).toBe(3)
  })

  test('a reply over the length limit is not sent', async () => {
    await openThread()

    await sendReply('x'.repeat(1001))

    expect(screen.getByText('Keep this to 1000 characters')).toBeOnTheScreen()
    expect(services.http.listRequests(SEND_ROUTE)).toEqual([])
  })

  test('leaving with unsent text asks first', async () => {
    await openThread()
    await fillField('Write a reply', 'On my way')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('shared details', () => {
  test.each([
    ['device', 'km', '320 m north-east of last seen'],
    ['device', 'mi', '350 yd north-east of last seen'],
    ['place', 'km', 'Shared location'],
  ] as const)('locationSource=%s and unit=%s show "%s"', async (locationSource, unit, expected) => {
    pet.lostReport = buildLostReport({ ...LAST_SEEN_POINT, locationSource })
    services.http.tables.account.distanceUnit = unit

    await openThread(SHARED_POINT)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  test('Copy copies the coordinates', async () => {
    await openThread(SHARED_POINT)

    await pressButton('Copy')

    expect(services.sharing.copiedTexts).toEqual(['53.8213, -1.5790'])
  })

  test('Directions without a maps app suggests copying', async () => {
    services.links.openExternalUrl = () => Promise.reject(new Error('No handler for URL'))
    await openThread(SHARED_POINT)

    await pressButton('Directions')

    expect(screen.getByText(/Copy it instead/)).toBeOnTheScreen()
  })

  test('Call dials a shared number beside the warning', async () => {
    await openThread({ contactShared: '07700 900123' })

    await pressButton('Call')

    expect(screen.getByText('Calling shows them your number.')).toBeOnTheScreen()
    expect(services.links.openedUrls).toEqual(['tel:07700900123'])
  })

  test('a sighting shows its own time and location', async () => {
    jest.setSystemTime(new Date('2026-05-02T09:00'))

    await openThread({
      seenAt: new Date('2026-05-01T18:30').toISOString(),
      seenLocation: 'Ash Road',
    })

    expect(screen.getByText('Seen yesterday around 18:30')).toBeOnTheScreen()
    expect(screen.getByText('Ash Road')).toBeOnTheScreen()
  })
})

test('each day has one separator', async () => {
  jest.setSystemTime(new Date('2026-05-02T09:00'))
  const thread = await openThread({ sentAt: new Date('2026-05-01T23:50').toISOString() })
  thread.messages.push(buildMessage(), buildMessage())

  await emitThreadChange()

  expect(screen.getAllByRole('heading', { name: /Yesterday|Today/ })).toHaveLength(2)
})

test.each([
  [false, 'By the gate'],
  [true, 'Message held back'],
])('a new message with isQuarantined=%s is announced as "%s"', async (isQuarantined, expected) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility')
  const thread = await openThread()
  thread.messages.push(buildMessage({ body: 'By the gate', isQuarantined }))

  await emitThreadChange()

  expect(announce).toHaveBeenLastCalledWith(expected)
})

test('a quarantined message shows its coordinates but no text', async () => {
  await openThread({ ...SHARED_POINT, body: 'bit.ly/x', isQuarantined: true })

  expect(screen.getByText('53.8213, -1.5790')).toBeOnTheScreen()
  expect(screen.queryByText('bit.ly/x')).not.toBeOnTheScreen()
})

test('"Show anyway" reveals a quarantined message', async () => {
  await openThread({ body: 'bit.ly/x', isQuarantined: true })

  await pressButton('Show anyway')

  expect(screen.getByText('bit.ly/x')).toBeOnTheScreen()
})

describe('after an abuse report', () => {
  beforeEach(async () => {
    await openThread()
    await pressButton('Conversation options')
    await pressButton(/Report abuse/)
    await pressButton('Report and close')
  })

  test('a notice replaces the composer', () => {
    expect(screen.getByText('This conversation is closed')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Write a reply')).not.toBeOnTheScreen()
  })

  test('undoing it restores the composer', async () => {
    await pressButton('Undo report')

    expect(screen.getByLabelText('Write a reply')).toBeOnTheScreen()
  })
})

test('a thread that is deleted while open says so', async () => {
  await openThread()
  services.http.tables.threads.clear()

  await emitThreadChange()

  expect(screen.getByText('This conversation is no longer available')).toBeOnTheScreen()
})
