import { buildMessage, insertThread } from '@dev/fakes/api/messaging'
import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { advanceTime, pressControl, renderApp, triggerEvent } from '@/__tests__/render-app'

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
