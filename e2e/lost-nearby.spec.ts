import { expect, getVisibleText, pressButton, test } from './support/fixtures'
import { openLostNearby, searchPlace } from './support/lost-nearby'
import { createLostReport } from './support/lost-reports'
import { createPet } from './support/pets'
import { createUser } from './support/users'

// Tests share one database, so each uses a town that is far from the others.
const EXETER = { lat: 50.72, lng: -3.53 }
const INVERNESS = { lat: 57.48, lng: -4.22 }
const NORWICH = { lat: 52.63, lng: 1.3 }
const KM_PER_DEGREE_OF_LATITUDE = 111.195

function moveNorth({ lat, lng }: typeof EXETER, distanceKm: number) {
  return { lat: lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng }
}

test('acceptance 6: a 10 km report is listed 5 km away and not 30 km away', async ({
  page,
  owner,
  openDevice,
}) => {
  await createPet(owner)
  await openLostNearby(page, owner, EXETER)
  await page.getByRole('tab', { name: 'My Pets' }).click()
  await page.getByRole('button', { name: 'Biscuit' }).click()
  await pressButton(page, 'Mark as lost')
  await expect(getVisibleText(page, 'My location · Exeter')).toBeVisible()
  await page.getByRole('radio', { name: '10 km' }).click()
  await pressButton(page, 'Confirm and alert neighbours')
  await expect(page.getByRole('button', { name: 'Mark as found' })).toBeVisible()

  const nearPage = await openDevice()
  await openLostNearby(nearPage, await createUser(), moveNorth(EXETER, 5))
  await expect(nearPage.getByRole('button', { name: 'Biscuit' })).toContainText('5 km')

  const farPage = await openDevice()
  await openLostNearby(farPage, await createUser(), moveNorth(EXETER, 30))
  await pressButton(farPage, 'Look within 25 km')
  await pressButton(farPage, 'Look within 50 km')
  await expect(getVisibleText(farPage, 'No pets reported lost within 50 km.')).toBeVisible()
})

test('acceptance 7: a found pet leaves Lost Nearby and loses its badge', async ({
  page,
  owner,
  openDevice,
}) => {
  await createLostReport(owner, (await createPet(owner)).id, INVERNESS)
  const neighbourPage = await openDevice()
  await openLostNearby(neighbourPage, await createUser(), INVERNESS)
  await expect(getVisibleText(neighbourPage, 'Biscuit')).toBeVisible()
  await openLostNearby(page, owner, INVERNESS)
  await expect(page.getByRole('button', { name: 'Your pet' })).toBeVisible()
  await page.getByRole('tab', { name: 'My Pets' }).click()
  await getVisibleText(page, 'Lost').click()

  await pressButton(page, 'Mark as found')
  await pressButton(page, 'Yes, back home')

  await expect(page.getByRole('button', { name: 'Mark as lost' })).toBeVisible()
  await pressButton(page, 'Back')
  await expect(page.getByRole('button', { name: /^Biscuit/ })).not.toContainText('Lost')
  for (const viewerPage of [page, neighbourPage]) {
    await viewerPage.getByRole('tab', { name: 'My Pets' }).click()
    await viewerPage.getByRole('tab', { name: 'Lost Nearby' }).click()
    await expect(getVisibleText(viewerPage, 'Good news')).toBeVisible()
  }
})

test('acceptance 12: with location refused, the list works from a typed town', async ({
  page,
  owner,
}) => {
  await createLostReport(owner, (await createPet(owner)).id, moveNorth(NORWICH, 2))
  await openLostNearby(page, await createUser(), null)
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible()

  await searchPlace(page, 'norw')
  await page.getByRole('button', { name: 'Norwich, Norfolk' }).click()

  await expect(page.getByRole('button', { name: 'Biscuit' })).toContainText('2 km')
})
