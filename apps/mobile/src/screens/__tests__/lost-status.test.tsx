import { insertLostPet } from '@dev/fakes/api/lost-reports'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'
import { addHours } from 'date-fns/addHours'

import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  triggerEvent,
} from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

async function openLostPet(reportFields: Partial<Schemas['LostReportResponse']> = {}) {
  const pet = insertLostPet(services.http.tables, { name: 'Mango', species: 'cat' }, reportFields)
  await renderApp(services)
  await pressButton('Mango')
  return pet
}

test('the time missing advances while the screen is open', async () => {
  await openLostPet()

  await advanceTime(150_000)

  expect(screen.getByText('Missing for 2 minutes')).toBeOnTheScreen()
})

test('an edit changes the radius and keeps the last-seen time', async () => {
  await openLostPet({ lastSeenAt: addHours(new Date(), -3).toISOString() })

  await pressButton(/Missing for 3 hours/)
  await pressControl('radio', '50 km')
  await pressButton('Save')

  expect(screen.getByText('Near Headingley · shown within 50 km')).toBeOnTheScreen()
  expect(screen.getByText('Missing for 3 hours')).toBeOnTheScreen()
})

test.each([
  ['pet_changed', { scanCount: 1 }, '1 tag scan'],
  ['thread_changed', { sightingCount: 2 }, '2 sightings'],
])('the %s event updates the counts', async (eventName, counts, expectedLabel) => {
  const pet = await openLostPet()
  Object.assign(pet.lostReport!, counts)

  await triggerEvent(() => services.realtime.emitEvent(eventName))

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
})

test.each([
  [73, 0],
  [71, 1],
])('a report that expires in %d hours has %d Renew buttons', async (hourCount, expectedCount) => {
  await openLostPet({ expiresAt: addHours(new Date(), hourCount).toISOString() })

  expect(screen.queryAllByRole('button', { name: /Renew/ })).toHaveLength(expectedCount)
})

test('renewing a cancelled report lists the pet again', async () => {
  await openLostPet({ status: 'cancelled' })

  await pressButton('Renew for 60 days')

  expect(screen.getByText('Near Headingley · shown within 10 km')).toBeOnTheScreen()
})

test('marking the pet as found clears the lost state', async () => {
  await openLostPet()

  await pressButton('Mark as found')
  await pressButton('Yes, back home')

  expect(screen.getByText('Welcome home, Mango!')).toBeOnTheScreen()
  expect(screen.queryByText('Lost')).not.toBeOnTheScreen()
})

test('marking the pet as found offline keeps it lost', async () => {
  await openLostPet()
  await triggerEvent(() => services.network.setOnline(false))

  await pressButton('Mark as found')
  await pressButton('Yes, back home')

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen()
  expect(screen.getByText('Lost')).toBeOnTheScreen()
})

test('a checklist tick survives a restart', async () => {
  const name = 'Search within 500 m after dark'
  await openLostPet()
  await pressControl('checkbox', name)

  await restartApp(services)
  await pressButton('Mango')

  expect(screen.getByRole('checkbox', { name })).toBeChecked()
})

test('tapping a notification about a pet opens that pet', async () => {
  const pet = insertLostPet(services.http.tables)
  await renderApp(services)

  await triggerEvent(() => services.push.tapNotification({ type: 'pet', petId: pet.id }))

  expect(screen.getByRole('button', { name: 'Mark as found' })).toBeOnTheScreen()
})
