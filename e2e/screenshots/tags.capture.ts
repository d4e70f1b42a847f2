import { LONGEST_NAME } from '../support/artwork'
import { fillField, openApp, pressButton, test } from '../support/fixtures'
import { createPet, openPetTab } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { capturePrintedPage, captureSavedImage } from './capture-artwork'
import { captureScreen } from './capture-screen'

test('QR tab', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await openPetTab(page, 'QR')
  await captureScreen(page, 'tags-qr')
  await page.evaluate(() => localStorage.setItem('preview-photos-denied', 'true'))
  await pressButton(page, 'Save')
  await page.getByRole('button', { name: 'Open Settings' }).waitFor()
  await captureScreen(page, 'tags-save-denied')
  await pressButton(page, 'Regenerate code')
  await captureScreen(page, 'tags-regenerate-dialog')
})

test('QR tab of a pet created offline', async ({ page, context, owner }) => {
  await openApp(page, owner)
  await pressButton(page, 'Add pet')
  await context.setOffline(true)
  await fillField(page, 'Name', 'Biscuit')
  await pressButton(page, 'Save')
  await page.getByRole('tab', { name: 'QR' }).click()
  await captureScreen(page, 'tags-pending')
})

test('tag sheet and tag image', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await openPetTab(page, 'QR')
  await capturePrintedPage(page, 'tags-sheet')
  await captureSavedImage(page, 'tags-image')
  await captureScreen(page, 'tags-saved')
})

for (const [variant, name] of Object.entries({ longest: LONGEST_NAME, markup: '<b>Rex</b>' })) {
  test(`tag sheet with the ${variant} name`, async ({ page, owner }) => {
    await createPet(owner, { name })
    await openApp(page, owner)
    await openPetTab(page, 'QR', name)
    await capturePrintedPage(page, `tags-sheet-${variant}`)
  })
}
