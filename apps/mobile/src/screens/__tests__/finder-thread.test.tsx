import { buildMessage, insertFinderThread } from '@dev/fakes/api/messaging'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedOutApp,
  triggerEvent,
} from '@/__tests__/render-app'
import type { FinderThread } from '@/lib/messaging/threads'
import type { ScreenProps } from '@/navigation/types'

import { WelcomeScreen } from '../WelcomeScreen'

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

async function openFinderThread(fields: Partial<FinderThread> = {}) {
  const thread = insertFinderThread(services.http.tables, fields)
  await renderApp(services)
  await pressControl('tab', /Inbox/)
  await pressButton(/Rufus/)
  return thread
}

test('an unanswered thread gives advice for the species', async () => {
  await openFinderThread({ species: 'cat' })

  expect(screen.getByText(/a box with air holes/)).toBeOnTheScreen()
})

test('"Share link" shares the private link', async () => {
  const thread = await openFinderThread()

  await pressButton('Share link')

  expect(services.sharing.sharedTexts).toEqual([thread.url])
})

test('a signed-out finder gets a reply by polling', async () => {
  const thread = insertFinderThread(services.http.tables)
  await renderSignedOutApp(services)
  const { navigation } = screen.UNSAFE_getByType(WelcomeScreen).props as ScreenProps<'Welcome'>
  await triggerEvent(() => navigation.navigate('FinderThread', { threadToken: thread.threadToken }))
  thread.messages.push(buildMessage({ from: 'owner', body: 'On my way' }))

  await advanceTime(5000)

  expect(screen.getByText('On my way')).toBeOnTheScreen()
})

describe('a follow-up message', () => {
  let thread: FinderThread
  beforeEach(async () => {
    thread = await openFinderThread()
  })

  async function sendReply() {
    await fillField('Write a reply', 'Now by the bandstand')
    await pressButton('Send')
  }

  async function addContact(text: string) {
    await pressControl('checkbox', 'Add contact')
    await fillField('Phone or email', text)
  }

  test('is stored in the finder’s thread', async () => {
    await sendReply()

    expect(thread.messages.at(-1)).toMatchObject({ from: 'finder', body: 'Now by the bandstand' })
  })

  test('can be a location without typed text', async () => {
    await pressControl('checkbox', 'Add location')

    await pressButton('Send')

    expect(thread.messages.at(-1)).toMatchObject(services.location.coordinates)
  })

  test('carries a phone number', async () => {
    await addContact(' 07700 900123 ')

    await sendReply()

    expect(thread.messages.at(-1)).toMatchObject({ contactShared: '07700 900123' })
  })

  test('repeats no attachment of the previous one', async () => {
    await pressControl('checkbox', 'Add location')
    await addContact('07700 900123')
    await pressButton('Send')

    await sendReply()

    expect(thread.messages.at(-1)).toMatchObject({ lat: null, contactShared: null })
  })

  test('keeps its attachments after a failure', async () => {
    await addContact('07700 900123')
    services.http.isReachable = false

    await sendReply()

    expect(screen.getByDisplayValue('07700 900123')).toBeOnTheScreen()
  })

  test('offers Settings if location is refused', async () => {
    services.location.promptResult = 'denied'

    await pressControl('checkbox', 'Add location')

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

test('a hint precedes the last allowed message', async () => {
  await openFinderThread({ remainingMessageCount: 1 })

  expect(screen.getByText(/one more message/)).toBeOnTheScreen()
})

test('a quarantined message says what to do', async () => {
  await openFinderThread({ messages: [buildMessage({ isQuarantined: true })] })

  expect(screen.getByText(/Send it again without the link/)).toBeOnTheScreen()
})

test('a report by the owner offers the finder no undo', async () => {
  await openFinderThread({ isClosed: true, reportedBy: ['owner'] })

  expect(screen.getByText('This conversation is closed')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Undo report' })).not.toBeOnTheScreen()
})

test('a reply notification opens the finder’s thread', async () => {
  const thread = insertFinderThread(services.http.tables)
  services.push.tapNotification({ type: 'reply', threadId: thread.id })

  await renderApp(services)

  expect(screen.getByRole('heading', { name: 'Rufus' })).toBeOnTheScreen()
})

test('a reply notification for a deleted thread says so', async () => {
  services.push.tapNotification({ type: 'reply', threadId: crypto.randomUUID() })

  await renderApp(services)

  expect(screen.getByText('This conversation is no longer available')).toBeOnTheScreen()
})
