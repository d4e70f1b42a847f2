import { SERVER_URL } from '../support/environment'
import { fillField, openApp, pressButton, test } from '../support/fixtures'
import { createPet, openPetTab } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { createVetRecord } from '../support/vet'
import { captureScreen } from './capture-screen'

const LONG_TEXT = 'Distemper, hepatitis, parvovirus and leptospirosis booster. '.repeat(20)

test('vet records', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await page.getByText('Rabies booster overdue').waitFor()
  await captureScreen(page, 'vet-pet-card')
  await openPetTab(page, 'Vet')
  await captureScreen(page, 'vet-list')
  await page.getByRole('button', { name: 'Rabies booster' }).click()
  await captureScreen(page, 'vet-record')
  await pressButton(page, 'Open attached photo')
  await captureScreen(page, 'vet-attachment')
  await pressButton(page, 'Close')
  await pressButton(page, 'Mark as done')
  await captureScreen(page, 'vet-follow-up')
  await pressButton(page, 'Back')
  await page.getByRole('button', { name: 'Rabies booster' }).click()
  await pressButton(page, 'Edit record')
  await page.getByRole('button', { name: 'Delete record' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'vet-form-end')
  await pressButton(page, 'Delete record')
  await captureScreen(page, 'vet-delete-dialog')
})

test('first vet record', async ({ page, owner }) => {
  await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'Vet')
  await captureScreen(page, 'vet-empty')
  await pressButton(page, 'Add record')
  await pressButton(page, 'Save')
  await captureScreen(page, 'vet-form-error')
  await page.context().setOffline(true)
  await fillField(page, 'Title', 'Rabies')
  await pressButton(page, '+1 year')
  await pressButton(page, 'Save')
  await captureScreen(page, 'vet-offline')
})

test('vet longest text', async ({ page, owner }) => {
  await createVetRecord(owner, (await createPet(owner)).id, {
    title: LONG_TEXT.slice(0, 80),
    notes: LONG_TEXT.slice(0, 1000),
    nextDue: '2025-03-01',
  })
  await openApp(page, owner)
  await page.getByText('overdue').waitFor()
  await captureScreen(page, 'vet-long-pet-card')
  await openPetTab(page, 'Vet')
  await pressButton(page, 'Add your vet clinic')
  await fillField(page, 'Clinic name', 'Riverside Small Animal Hospital '.repeat(3).slice(0, 80))
  await fillField(page, 'Clinic phone', '12')
  await pressButton(page, 'Save')
  await captureScreen(page, 'vet-clinic-form-error')
  await fillField(page, 'Clinic phone', '+44 (0)1632 960123 ext. 204')
  await pressButton(page, 'Save')
  await captureScreen(page, 'vet-long-list')
  await page.getByRole('button', { name: 'Distemper' }).click()
  await captureScreen(page, 'vet-long-record')
})

test('vet loading and error', async ({ page, owner }) => {
  const recordsUrl = `${SERVER_URL}/pets/${(await createPet(owner)).id}/vet-records`
  await page.route(recordsUrl, () => undefined)
  await openApp(page, owner)
  await openPetTab(page, 'Vet')
  await captureScreen(page, 'vet-loading')
  await page.route(recordsUrl, route => route.abort())
  await page.reload()
  await openPetTab(page, 'Vet')
  await captureScreen(page, 'vet-error')
})
