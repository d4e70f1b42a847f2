import { expect, fillField, getVisibleText, openApp, pressButton, test } from '../support/fixtures'
import { openLostNearby, searchPlace } from '../support/lost-nearby'
import { createLostReport } from '../support/lost-reports'
import { createPet } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

const LERWICK = { lat: 60.15, lng: -1.15 }
const LLANFAIRPWLLGWYNGYLL = { lat: 53.22, lng: -4.2 }

test('list', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await page.goto('/?location=leeds')
  await page.getByRole('tab', { name: 'Lost Nearby' }).click()
  await expect(getVisibleText(page, 'Under 1 km').first()).toBeVisible()
  await captureScreen(page, 'nearby-list')
  await page.getByRole('button', { name: 'within 10 km' }).click()
  await captureScreen(page, 'nearby-area')
  await searchPlace(page, '12 High St, Leeds')
  await page.getByRole('button', { name: /^Leeds, England/ }).click()
  await page.getByRole('radio', { name: '5 km', exact: true }).click()
  await captureScreen(page, 'nearby-area-typed')
  await pressButton(page, 'Close')

  await page.getByRole('tab', { name: 'My Pets' }).click()
  await page.context().setOffline(true)
  await page.getByRole('tab', { name: 'Lost Nearby' }).click()
  await captureScreen(page, 'nearby-offline-with-rows')
  await page.getByRole('radio', { name: 'Cats' }).click()
  await captureScreen(page, 'nearby-offline')
})

test('location refused', async ({ page, owner }) => {
  await openLostNearby(page, owner, null)
  await captureScreen(page, 'nearby-refused')
  await searchPlace(page, 'Newc')
  await expect(getVisibleText(page, 'Newcastle upon Tyne')).toBeVisible()
  await captureScreen(page, 'nearby-suggestions')
  await searchPlace(page, 'Xyzzy')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'nearby-no-match')
})

test('empty, loading and error', async ({ page, owner }) => {
  await openLostNearby(page, owner, LERWICK)
  await expect(getVisibleText(page, 'Good news')).toBeVisible()
  await captureScreen(page, 'nearby-empty')
  await page.route(/\/lost\?/, () => undefined)
  await pressButton(page, 'Look within 25 km')
  await captureScreen(page, 'nearby-loading')
  const json = { code: 'internal_error', message: 'Something went wrong. Please try again' }
  await page.route(/\/lost\?/, route => route.fulfill({ status: 500, json }))
  await page.getByRole('radio', { name: 'Cats' }).click()
  await captureScreen(page, 'nearby-error')
})

test('longest text', async ({ page, owner }) => {
  const pet = await createPet(owner, {
    name: 'Sir Bartholomew Wigglesworth the Seventh',
    breed: 'Nova Scotia Duck Tolling Retriever and Irish Wolfhound cross',
  })
  await createLostReport(owner, pet.id, { ...LLANFAIRPWLLGWYNGYLL, locationSource: 'place' })
  await openLostNearby(page, owner, LLANFAIRPWLLGWYNGYLL)
  await expect(page.getByRole('button', { name: 'Your pet' })).toBeVisible()
  await captureScreen(page, 'nearby-longest-text')
})

test('breed suggestions', async ({ page, owner }) => {
  await openApp(page, owner)
  await pressButton(page, 'Add pet')
  await fillField(page, 'Breed', 'Span')
  await page.getByRole('button', { name: 'Cocker Spaniel', exact: true }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'pet-form-breed-suggestions')
})
