import { openAccount } from '../support/account'
import { SERVER_URL } from '../support/environment'
import { fillField, pressButton, test } from '../support/fixtures'
import { readEmailedCode } from '../support/mailbox'
import { captureScreen } from './capture-screen'

test('alert settings', async ({ page, owner }) => {
  await openAccount(page, owner)
  await captureScreen(page, 'account-new')
  await page.getByRole('switch', { name: 'Lost pets near home' }).click()
  await pressButton(page, 'Turn on alerts')
  await captureScreen(page, 'account-home-area-error')
  await fillField(page, 'Address, town or postcode', 'Harrogate')
  await page.getByRole('button', { name: 'Harrogate' }).first().waitFor()
  await captureScreen(page, 'account-home-area-search')
  await page.getByRole('button', { name: 'Harrogate' }).first().click()
  await pressButton(page, 'Turn on alerts')
  await page.getByRole('button', { name: 'Home area' }).waitFor()
  await captureScreen(page, 'account-alerts-on')
  await page.getByText('Home area saved').waitFor({ state: 'hidden' })
  await page.getByRole('button', { name: 'Alert radius' }).click()
  await captureScreen(page, 'account-alert-radius')
})

test('password and deletion', async ({ page, owner, context }) => {
  await openAccount(page, owner)
  await pressButton(page, 'Change password')
  await fillField(page, 'New password', 'password1')
  await captureScreen(page, 'account-password')
  await pressButton(page, 'Send code')
  await fillField(page, '6-digit code', '123456')
  await pressButton(page, 'Confirm')
  await captureScreen(page, 'account-password-code')
  await pressButton(page, 'Close')
  await pressButton(page, 'Delete account')
  await captureScreen(page, 'account-delete-dialog')
  await context.setOffline(true)
  await pressButton(page, 'Delete everything')
  await page.getByText('GeoNames').scrollIntoViewIfNeeded()
  await captureScreen(page, 'account-offline')
})

test('longest name', async ({ page, owner }) => {
  const displayName = 'Wolfeschlegelsteinhausenbergerdorff Montgomery-Featherstone'
  await owner.api.PATCH('/account', { body: { displayName, distanceUnit: 'mi' } })
  await openAccount(page, owner)
  await captureScreen(page, 'account-longest-name')
})

test('notification permission refused', async ({ page, owner }) => {
  await page.addInitScript(() => localStorage.setItem('preview-push-denied', 'true'))
  await openAccount(page, owner)
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'account-permission-refused')
})

test('loading and error', async ({ page, owner }) => {
  await page.route(`${SERVER_URL}/account`, () => undefined)
  await openAccount(page, owner)
  await captureScreen(page, 'account-loading')
  await page.route(`${SERVER_URL}/account`, route => route.fulfill({ status: 503 }))
  await openAccount(page, owner)
  await captureScreen(page, 'account-error')
})

test('web pages', async ({ page, owner }) => {
  for (const path of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${SERVER_URL}/${path}`)
    await captureScreen(page, `account-web-${path}`)
  }
  await fillField(page, 'Email', owner.email)
  await pressButton(page, 'Send code')
  await fillField(page, '6-digit code', '12')
  await pressButton(page, 'Delete my account')
  await captureScreen(page, 'account-web-delete-code')
  await fillField(page, '6-digit code', await readEmailedCode(owner.email))
  await pressButton(page, 'Delete my account')
  await captureScreen(page, 'account-web-deleted')
})
