import { addDays } from 'date-fns/addDays'

import { SERVER_URL } from '../support/environment'
import { fillField, openApp, pressButton, test } from '../support/fixtures'
import { createLostReport } from '../support/lost-reports'
import { createPet, createPetWithCover } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

const CONFIRM_LABEL = 'Confirm and alert neighbours'

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 53.9921, longitude: -1.5418 } })

  test('report and find a pet', async ({ page, context, owner }) => {
    await createPetWithCover(owner, { breed: 'Golden Retriever' })
    await page.emulateMedia({ reducedMotion: 'no-preference' })
    await openApp(page, owner)
    await page.getByRole('button', { name: 'Biscuit' }).click()
    await pressButton(page, 'Mark as lost')
    await captureScreen(page, 'report-form')
    await fillField(page, 'What should people know?', 'Red collar. Ring 07700 900123')
    await pressButton(page, CONFIRM_LABEL)
    await captureScreen(page, 'report-contact-dialog')
    await pressButton(page, 'Keep editing')
    await fillField(page, 'What should people know?', 'Red collar.')
    await context.setOffline(true)
    await pressButton(page, CONFIRM_LABEL)
    await captureScreen(page, 'report-form-offline')
    await context.setOffline(false)
    await pressButton(page, CONFIRM_LABEL)
    await captureScreen(page, 'report-sent')
    await pressButton(page, 'Mark as found')
    await captureScreen(page, 'report-found-dialog')
    await pressButton(page, 'Yes, back home')
    await captureScreen(page, 'report-found')
  })
})

test('report with location refused and the longest name', async ({ page, owner }) => {
  const { name } = await createPet(owner, { name: 'Sir Bartholomew Wigglesworth the Third!!' })
  await openApp(page, owner)
  await page.getByRole('button', { name }).click()
  await pressButton(page, 'Mark as lost')
  await page.getByRole('button', { name: 'Open Settings' }).waitFor()
  await pressButton(page, CONFIRM_LABEL)
  await captureScreen(page, 'report-form-location-refused')
})

test('lost pet', async ({ page }) => {
  const owner = await signInDemoUser()
  await openApp(page, owner)
  await page.getByRole('button', { name: 'Mango' }).click()
  await pressButton(page, 'Turn on notifications')
  await page.getByRole('checkbox').first().click()
  await captureScreen(page, 'report-status')
  await page.getByRole('button', { name: 'Missing for' }).click()
  await captureScreen(page, 'report-edit')
  const pets = (await owner.api.GET('/pets')).data!.items
  await page.goto(pets.find(pet => pet.name === 'Mango')!.lostReport!.url)
  await captureScreen(page, 'report-web-page')
})

test('expiring and cancelled report', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner)
  const report = await createLostReport(owner, pet.id)
  await page.clock.install({ time: addDays(new Date(), 58) })
  await openApp(page, owner)
  await page.getByRole('button', { name: 'Biscuit' }).click()
  await captureScreen(page, 'report-expiring')
  const items = [{ ...pet, status: 'lost', lostReport: { ...report, status: 'cancelled' } }]
  await page.route(`${SERVER_URL}/pets`, route => route.fulfill({ json: { items } }))
  await page.reload()
  await page.getByRole('button', { name: 'Biscuit' }).click()
  await captureScreen(page, 'report-cancelled')
})
