import { insertFinderThread } from '@dev/fakes/api/messaging'
import { insertNearbyReport } from '@dev/fakes/api/nearby-reports'
import { insertPet } from '@dev/fakes/api/pets'
import { buildPublicLostReport, insertPublicProfile } from '@dev/fakes/api/public-profiles'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'
import { subHours } from 'date-fns/subHours'

import { pressButton, pressControl, renderApp, restartApp } from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'
import { FINDER_TOKEN_KEY } from '@/lib/finder/finder-token'

const SCAN_ROUTE = 'POST /public/{code}/scans'

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

async function openProfile(fields: Partial<Schemas['PublicProfileResponse']> = {}) {
  const { code } = insertPublicProfile(services.http.tables, fields)
  services.links.launchUrl = `trotback://t/${code}`
  await renderApp(services)
}

test('the banner of a lost pet has the area and time', async () => {
  const lastSeenAt = subHours(new Date(), 3).toISOString()

  await openProfile({ lostReport: buildPublicLostReport({ lastSeenAt }) })

  expect(screen.getByText('LOST · last seen near Headingley, 3 hours ago')).toBeOnTheScreen()
})

test('the banner of an expired report has no area', async () => {
  await openProfile({ lostReport: buildPublicLostReport({ area: null }) })

  expect(screen.getByText('LOST · last seen just now')).toBeOnTheScreen()
})

test.each([
  [{ breed: 'Tabby' }, 'Cat · Tabby'],
  [{ medicalAlert: 'Diabetic' }, 'Medical alert. Diabetic'],
  [{ temperamentTags: ['Shy', 'Gentle'] }, 'Shy, Gentle'],
  [{ ageMonths: 0 }, '0 y 0 m'],
])('%j is shown as %j', async (fields, expectedText) => {
  await openProfile(fields)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('an inactive code says so', async () => {
  services.links.launchUrl = 'trotback://t/0000000000'

  await renderApp(services)

  expect(screen.getByText('This tag is no longer active')).toBeOnTheScreen()
})

test('a profile that failed offline loads on retry', async () => {
  services.http.isReachable = false
  await openProfile()
  services.http.isReachable = true

  await pressButton('Try again')

  expect(screen.getByText('I’m Mango')).toBeOnTheScreen()
})

test('an existing conversation is offered', async () => {
  insertFinderThread(services.http.tables, { petName: 'Mango' })
  await openProfile()

  await pressButton(/Open your conversation/)

  expect(screen.getByText('Found near the park')).toBeOnTheScreen()
})

test('a report carries the chosen reason', async () => {
  await openProfile()
  await pressButton('Report this profile')

  await pressControl('radio', 'It’s a scam or a fake')
  await pressButton('Send report')

  expect(services.http.listRequests('POST /public/{code}/abuse-reports')).toMatchObject([
    { body: { reason: 'scam' } },
  ])
})

test('a Lost Nearby row opens the profile', async () => {
  const { code } = insertPublicProfile(services.http.tables)
  insertNearbyReport(services.http.tables, { name: 'Mango', publicCode: code })
  services.location.permission = 'granted'
  await renderApp(services)
  await pressControl('tab', 'Lost Nearby')

  await pressButton(/Mango/)

  expect(screen.getByText('I’m Mango')).toBeOnTheScreen()
})

test('a lost alert opens the profile', async () => {
  const { code } = insertPublicProfile(services.http.tables)
  services.push.tapNotification({ type: 'lost_alert', code })

  await renderApp(services)

  expect(screen.getByText('I’m Mango')).toBeOnTheScreen()
})

test('each scan alert of a device carries its stored finder token', async () => {
  await openProfile({ lostReport: buildPublicLostReport() })

  await restartApp(services)

  const headers = { 'x-finder-token': await services.secureStorage.getItem(FINDER_TOKEN_KEY) }
  expect(services.http.listRequests(SCAN_ROUTE)).toMatchObject([{ headers }, { headers }])
})

test.each([
  ['a pet at home', {}],
  ['a listing', { source: 'listing' as const, lostReport: buildPublicLostReport() }],
])('%s sends no scan alert', async (_description, fields) => {
  await openProfile(fields)

  expect(services.http.listRequests(SCAN_ROUTE)).toEqual([])
})

describe('the owner of the pet', () => {
  beforeEach(async () => {
    const { tag } = insertPet(services.http.tables, { name: 'Mango' })
    await openProfile({ code: tag.code, lostReport: buildPublicLostReport() })
  })

  test('gets no contact form', () => {
    expect(screen.queryByRole('button', { name: 'Send to owner' })).not.toBeOnTheScreen()
  })

  test('sends no scan alert', () => {
    expect(services.http.listRequests(SCAN_ROUTE)).toEqual([])
  })

  test('can open the pet', async () => {
    await pressButton('Go to my pet')

    expect(screen.getByRole('button', { name: 'Edit Mango' })).toBeOnTheScreen()
  })
})
