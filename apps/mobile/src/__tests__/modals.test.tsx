import { insertPet } from '@dev/fakes/api/pets'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { fillField, pressButton, pressControl, renderApp, triggerEvent } from './render-app'

let services: FakeServices
let petId: string
beforeEach(async () => {
  services = new FakeServices()
  petId = insertPet(services.http.tables).id
  await renderApp(services)
  await pressControl('tab', 'Account')
})

function tapPetNotification() {
  return triggerEvent(() => services.push.tapNotification({ type: 'pet', petId }))
}

test('a sheet does not cover the screen that a notification opens', async () => {
  await pressButton('Change password')

  await tapPetNotification()

  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull()
  expect(screen.getByRole('button', { name: 'Mark as lost' })).toBeOnTheScreen()
})

test('a sheet returns with its text after the notification’s screen closes', async () => {
  await pressButton('Change password')
  await fillField('New password', 'a new long password')
  await tapPetNotification()

  await pressButton('Back')

  expect(screen.getByDisplayValue('a new long password')).toBeOnTheScreen()
})

test('a notification cancels an open dialog', async () => {
  await pressButton('Delete account')

  await tapPetNotification()

  expect(screen.queryByText('Delete your account?')).toBeNull()
  expect(services.http.listRequests('DELETE /account')).toEqual([])
})

test('an expired session cancels an open dialog', async () => {
  await pressButton('Delete account')
  services.http.scriptError('GET /pets', 401, { code: 'unauthenticated' })

  await triggerEvent(() => services.realtime.emitEvent('pet_changed'))

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen()
})
