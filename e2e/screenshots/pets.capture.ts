import { SERVER_URL } from '../support/environment'
import { fillField, openApp, pressButton, test } from '../support/fixtures'
import { createPet, openPetTab } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

test('pets', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('preview-push-denied', 'true'))
  await openApp(page, await signInDemoUser())
  await page.getByText('Biscuit').waitFor()
  await captureScreen(page, 'pets-list')
  await openPetTab(page, 'Profile')
  await captureScreen(page, 'pets-detail')
  await page.mouse.move(160, 300)
  await page.mouse.wheel(0, 600)
  await captureScreen(page, 'pets-detail-scrolled')
  await pressButton(page, 'Edit Biscuit')
  await captureScreen(page, 'pets-form')
  await page.getByLabel('How should a stranger approach?').scrollIntoViewIfNeeded()
  await captureScreen(page, 'pets-form-middle')
  await pressButton(page, 'Delete pet')
  await captureScreen(page, 'pets-delete-dialog')
})

test('first pet', async ({ page, owner }) => {
  await openApp(page, owner)
  await page.getByText('Add your first pet').waitFor()
  await captureScreen(page, 'pets-empty')
  await pressButton(page, 'Add pet')
  await page.getByLabel('Microchip number').scrollIntoViewIfNeeded()
  await pressButton(page, 'Save')
  await captureScreen(page, 'pets-form-error')
  await pressButton(page, 'Add cover photo')
  await captureScreen(page, 'pets-cover-sheet')
  await page.evaluate(() => localStorage.setItem('preview-photos-denied', 'true'))
  await pressButton(page, 'Take a photo')
  await captureScreen(page, 'pets-camera-denied')
  await pressButton(page, 'Close')
  await fillField(page, 'Name', 'Sir Bartholomew Wigglesworth the Third!!')
  await pressButton(page, 'Save')
  await captureScreen(page, 'pets-detail-no-photo')
})

test('pets loading and error', async ({ page, owner }) => {
  await page.route(`${SERVER_URL}/pets`, () => undefined)
  await openApp(page, owner)
  await page.getByRole('progressbar').waitFor()
  await captureScreen(page, 'pets-loading')
  await page.route(`${SERVER_URL}/pets`, route => route.abort())
  await page.reload()
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  await captureScreen(page, 'pets-error')
})

test('pet deleted on another device', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'Profile')
  await owner.api.DELETE('/pets/{pet_id}', { params: { path: { pet_id: pet.id } } })
  await page.getByText('This profile was deleted').waitFor()
  await captureScreen(page, 'pets-deleted')
})
