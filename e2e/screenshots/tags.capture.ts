import { openApp, pressButton, test } from '../support/fixtures'
import { openPetTab } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

test('QR tab', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await openPetTab(page, 'QR')
  await captureScreen(page, 'tags-qr')
  await pressButton(page, 'Regenerate code')
  await captureScreen(page, 'tags-regenerate-dialog')
})
