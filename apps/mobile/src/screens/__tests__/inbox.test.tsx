import { buildMessage, insertFinderThread, insertThread } from '@dev/fakes/api/messaging'
import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  triggerEvent,
} from '@/__tests__/render-app'

let services: FakeServices
let petId: string
beforeEach(() => {
  services = new FakeServices()
  petId = insertPet(services.http.tables).id
})

async function openThread() {
  insertThread(services.http.tables, petId)
  await renderApp(services)
  await pressControl('tab', 'Inbox, 1 unread')
  await pressButton(/Sam/)
}

test('a socket event updates the badge although notifications are refused', async () => {
  services.push.permission = 'denied'
  await renderApp(services)
  insertThread(services.http.tables, petId)

  await triggerEvent(() => services.realtime.emitEvent('thread_changed'))

  expect(screen.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen()
})

test('polling updates the badge while the socket is down', async () => {
  services.realtime.connect = () => () => undefined
  await renderApp(services)
  insertThread(services.http.tables, petId)

  await advanceTime(5000)

  expect(screen.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen()
})

test('reading a thread clears the badge', async () => {
  await openThread()

  await pressButton('Back')

  expect(screen.queryByRole('tab', { name: /unread/ })).not.toBeOnTheScreen()
})

test('a lost pet’s group has the Lost pill', async () => {
  insertThread(services.http.tables, insertPet(services.http.tables, { status: 'lost' }).id)
  await renderApp(services)

  await pressControl('tab', /Inbox/)

  expect(screen.getByText('Lost')).toBeOnTheScreen()
})

test('an owner’s reply to the user is listed under "Pets you helped with"', async () => {
  const reply = buildMessage({ from: 'owner', body: 'On my way' })
  insertFinderThread(services.http.tables, { messages: [reply] })
  await renderApp(services)

  await pressControl('tab', 'Inbox, 1 unread')

  expect(screen.getByRole('heading', { name: 'Pets you helped with' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /Rufus, 1 unread, On my way/ })).toBeOnTheScreen()
})

test('a queued pet deletion removes its threads from the badge', async () => {
  insertThread(services.http.tables, petId)
  await renderApp(services)
  services.http.isReachable = false

  await pressButton(/Biscuit/)
  await pressButton(/^Edit/)
  await pressButton('Delete pet')
  await pressButton('Delete')

  expect(screen.getByRole('tab', { name: 'Inbox' })).toHaveAccessibleName('Inbox')
})

test('only the visible rows of 1,000 threads are mounted', async () => {
  for (let index = 0; index < 1000; index++) insertThread(services.http.tables, petId)
  await renderApp(services)

  await pressControl('tab', /Inbox/)

  expect(screen.getAllByText('Sam · scanned the tag').length).toBeLessThan(50)
})

test('a notification that launched the app opens its thread', async () => {
  const thread = insertThread(services.http.tables, petId, { lat: 53.8213, lng: -1.579 })
  services.push.tapNotification({ type: 'message', threadId: thread.id })

  await renderApp(services)

  expect(screen.getByText('53.8213, -1.5790')).toBeOnTheScreen()
})

test('the push token is registered only after the user allows notifications', async () => {
  await renderApp(services)
  expect(services.http.tables.pushTokens).toEqual([])

  await pressButton('Turn on notifications')

  expect(services.http.tables.pushTokens).toEqual(['ExponentPushToken[fake]'])
})
