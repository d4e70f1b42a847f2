import { readFile } from 'node:fs/promises'

import { fetchAccount, openAccount } from './support/account'
import { SERVER_URL } from './support/environment'
import { expect, fillField, getVisibleText, openApp, pressButton, test } from './support/fixtures'
import { readEmailedCode } from './support/mailbox'
import { createPet, createPetWithCover } from './support/pets'

test('alerts turn on with a typed town, and turning them off erases it', async ({
  page,
  owner,
}) => {
  const alertSwitch = page.getByRole('switch', { name: 'Lost pets near home' })
  await openAccount(page, owner)
  await alertSwitch.click()
  await fillField(page, 'Address, town or postcode', 'Harrogate')
  await page.getByRole('button', { name: 'Harrogate' }).first().click()
  await pressButton(page, 'Turn on alerts')
  await expect(page.getByRole('button', { name: 'Home area' })).toContainText('Harrogate')

  await alertSwitch.click()

  await expect(alertSwitch).not.toBeChecked()
  expect(await fetchAccount(owner)).toMatchObject({ homeLat: null, homeLng: null })
})

test('the account takes the time zone of the device', async ({ openDevice, owner }) => {
  await openApp(await openDevice({ timezoneId: 'Asia/Calcutta' }), owner)

  await expect
    .poll(async () => (await fetchAccount(owner)).timeZone)
    .toMatch(/^Asia\/(Calcutta|Kolkata)$/)
})

test('a changed password signs in', async ({ page, owner }) => {
  await openAccount(page, owner)
  await pressButton(page, 'Change password')
  await fillField(page, 'New password', 'a new long password')
  await pressButton(page, 'Send code')
  await page.getByText('We sent a code').waitFor()
  await fillField(page, '6-digit code', await readEmailedCode(owner.email))
  await pressButton(page, 'Confirm')
  await expect(getVisibleText(page, 'Password changed')).toBeVisible()

  await pressButton(page, 'Sign out')
  await pressButton(page, 'Sign in')
  await fillField(page, 'Email', owner.email)
  await fillField(page, 'Password', 'a new long password')
  await pressButton(page, 'Sign in')

  await expect(getVisibleText(page, 'Add your first pet')).toBeVisible()
})

test('Export my data gives a JSON file with the pets', async ({ page, owner }) => {
  await createPet(owner)
  await openAccount(page, owner)

  const download = page.waitForEvent('download')
  await pressButton(page, 'Export my data')

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: { email: owner.email },
    pets: [{ name: 'Biscuit' }],
  })
})

test('Delete account signs out and deactivates the tags', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner)
  await openAccount(page, owner)

  await pressButton(page, 'Delete account')
  await pressButton(page, 'Delete everything')

  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible()
  await page.goto(pet.tag.url)
  await expect(page.getByRole('heading')).toHaveText('This tag is no longer active')
})

test('deletion on the web needs no JavaScript and signs the phone out', async ({
  page,
  owner,
  openDevice,
}) => {
  await openAccount(page, owner)
  const webPage = await openDevice({ javaScriptEnabled: false })
  await webPage.goto(`${SERVER_URL}/delete-account`)

  await fillField(webPage, 'Email', owner.email)
  await pressButton(webPage, 'Send code')
  await webPage.getByText('We sent a code').waitFor()
  await fillField(webPage, '6-digit code', await readEmailedCode(owner.email))
  await pressButton(webPage, 'Delete my account')

  await expect(webPage.getByRole('heading')).toHaveText('Your account is deleted')
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible({
    timeout: 15_000,
  })
})
