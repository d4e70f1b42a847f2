import { LONGEST_NAME } from '../support/artwork'
import { openApp, pressButton, test } from '../support/fixtures'
import { createPet, openPetTab } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { capturePrintedPage, captureSavedImage } from './capture-artwork'
import { captureScreen } from './capture-screen'

test('QR tab', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await openPetTab(page, 'QR')
  await captureScreen(page, 'tags-qr')
  await pressButton(page, 'Regenerate code')
  await captureScreen(page, 'tags-regenerate-dialog')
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
