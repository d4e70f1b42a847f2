import { fillField, pressButton, test } from '../support/fixtures'
import { generateEmail } from '../support/users'
import { captureScreen } from './capture-screen'

test('sign-up', async ({ page }) => {
  await page.goto('/')
  await page.getByText('One scan brings them home.').waitFor()
  await captureScreen(page, 'auth-welcome')
  await pressButton(page, 'Create account')
  await pressButton(page, 'Send code')
  await captureScreen(page, 'auth-sign-up-errors')
  await fillField(page, 'Email', generateEmail())
  await fillField(page, 'Password', 'password1')
  await pressButton(page, 'Send code')
  await fillField(page, '6-digit code', '123456')
  await pressButton(page, 'Confirm')
  await captureScreen(page, 'auth-verify-code')
})

test('sign-in', async ({ page, context }) => {
  await page.goto('/')
  await pressButton(page, 'Sign in')
  await fillField(page, 'Email', 'alex@example.com')
  await fillField(page, 'Password', 'secret')
  await context.setOffline(true)
  await pressButton(page, 'Sign in')
  await captureScreen(page, 'auth-sign-in-offline')
})
