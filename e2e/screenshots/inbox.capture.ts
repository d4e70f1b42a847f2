import { openApp, test } from '../support/fixtures'
import { signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

test('inbox', async ({ page }) => {
  await openApp(page, await signInDemoUser())
  await page.getByRole('tab', { name: 'Inbox' }).click()
  await captureScreen(page, 'inbox-list')
  await page.getByRole('button', { name: 'Sam' }).click()
  await captureScreen(page, 'inbox-thread')
})
