import { buildMessage, insertThread } from '@dev/fakes/api/messaging'
import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { advanceTime, pressControl, renderApp, triggerEvent } from '@/__tests__/render-app'
import { OutboxQueue } from '@/lib/outbox/outbox-queue'
import { buildPetUpdate } from '@/lib/pets/form-operations'
import { UserStorage } from '@/lib/user-storage'

const LATENCY_MS = 2000

describe('five messages that arrive during one slow refetch', () => {
  let services: FakeServices
  let initialRequestCount: number

  beforeEach(async () => {
    services = new FakeServices()
    const { http, realtime } = services
    const thread = insertThread(http.tables, insertPet(http.tables).id)
    await renderApp(services)
    await pressControl('tab', /Inbox/)
    initialRequestCount = http.listRequests('GET /inbox').length
    const sendRequest = http.sendRequest.bind(http)
    http.sendRequest = async request => {
      const response = await sendRequest(request)
      return new Promise(resolve => setTimeout(() => resolve(response), LATENCY_MS))
    }

    for (let count = 1; count <= 5; count++) {
      thread.messages.push(buildMessage({ body: `Sighting ${count}` }))
      await triggerEvent(() => realtime.emitEvent('thread_changed'))
    }
    await advanceTime(2 * LATENCY_MS)
  })

  test('cause only one more refetch', () => {
    expect(services.http.listRequests('GET /inbox')).toHaveLength(initialRequestCount + 2)
  })

  test('end with the last one shown', () => {
    expect(screen.getByText('Sighting 5')).toBeOnTheScreen()
  })
})

test('events refetch the pets at most once a second while changes are queued', async () => {
  const services = new FakeServices()
  const { http, realtime, storage } = services
  const queue = new OutboxQueue(new UserStorage(storage, http.tables.account.id))
  await queue.appendOperations([buildPetUpdate(insertPet(http.tables), { name: 'Rex' })])
  http.scriptError('PATCH /pets/{pet_id}', 500)
  await renderApp(services)
  const initialRequestCount = http.listRequests('GET /pets').length

  for (let count = 1; count <= 5; count++)
    await triggerEvent(() => realtime.emitEvent('pet_changed'))
  await advanceTime(1000)

  expect(http.listRequests('GET /pets')).toHaveLength(initialRequestCount + 2)
})
