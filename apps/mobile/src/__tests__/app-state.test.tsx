import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

import { renderApp, triggerEvent } from './render-app'

const appState = jest.mocked(AppState)

let services: FakeServices
beforeEach(async () => {
  appState.addEventListener.mockClear()
  services = new FakeServices()
  await renderApp(services)
})

function changeAppState(state: AppStateStatus) {
  return triggerEvent(() => {
    for (const [, listener] of appState.addEventListener.mock.calls) listener(state)
  })
}

test('a return from the background refreshes the screen', async () => {
  await changeAppState('background')
  insertPet(services.http.tables, { name: 'Biscuit' })

  await changeAppState('active')

  expect(screen.getByText('Biscuit')).toBeOnTheScreen()
})

test('live updates continue under a system prompt', async () => {
  await changeAppState('inactive')
  insertPet(services.http.tables, { name: 'Biscuit' })

  await triggerEvent(() => services.realtime.emitEvent('pet_changed'))

  expect(screen.getByText('Biscuit')).toBeOnTheScreen()
})
