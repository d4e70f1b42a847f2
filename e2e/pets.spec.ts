import { format } from 'date-fns/format'
import { subMonths } from 'date-fns/subMonths'

import { DEMO_IMAGE_DIRECTORY } from './support/environment'
import {
  chooseLibraryPhotos,
  expect,
  fillField,
  openApp,
  pickDate,
  pressButton,
  test,
} from './support/fixtures'
import { readEmailedCode } from './support/mailbox'
import { generateEmail } from './support/users'

test('acceptance 1: a new account has no pets', async ({ page }) => {
  const email = generateEmail()
  await page.goto('/')

  await pressButton(page, 'Create account')
  await fillField(page, 'Email', email)
  await fillField(page, 'Password', 'correct horse battery')
  await pressButton(page, 'Send code')
  await page.getByText('Check your email').waitFor()
  await fillField(page, '6-digit code', await readEmailedCode(email))
  await pressButton(page, 'Confirm')

  await expect(page.getByText('Add your first pet')).toBeVisible()
})

test('acceptance 2: a new pet’s card shows its age', async ({ page, owner }) => {
  await openApp(page, owner)

  await pressButton(page, 'Add pet')
  await fillField(page, 'Name', 'Biscuit')
  await page.getByRole('radio', { name: 'Dog' }).click()
  await pickDate(page, 'Birth date', format(subMonths(new Date(), 27), 'yyyy-MM-dd'))
  await pressButton(page, 'Save')
  await page.getByText('At home').waitFor()
  await pressButton(page, 'Back')

  await expect(page.getByRole('button', { name: 'Biscuit' })).toContainText('2 y 3 m')
})

test('a cover photo chosen in the form reaches the server', async ({ page, owner }) => {
  await openApp(page, owner)

  await pressButton(page, 'Add pet')
  await fillField(page, 'Name', 'Biscuit')
  await pressButton(page, 'Add cover photo')
  await chooseLibraryPhotos(page, [`${DEMO_IMAGE_DIRECTORY}/dog_spaniel_1.jpg`])
  await pressButton(page, 'Save')

  await expect
    .poll(async () => (await owner.api.GET('/pets')).data?.items[0]?.coverPhotoId)
    .toBeTruthy()
})

test('a double tap on Save queues a new pet once', async ({ page, context, owner }) => {
  await openApp(page, owner)
  await pressButton(page, 'Add pet')
  await fillField(page, 'Name', 'Biscuit')
  await context.setOffline(true)

  await page.getByRole('button', { name: 'Save' }).dblclick()

  await expect(page.getByRole('button', { name: 'Offline. 1 change' })).toBeVisible()
})
