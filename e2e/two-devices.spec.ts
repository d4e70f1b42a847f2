import type { Page } from '@playwright/test'

import { expect, fillField, getVisibleText, openApp, pressButton, test } from './support/fixtures'
import { createPet, openPetTab } from './support/pets'
import type { TestUser } from './support/users'

async function openPetForm(page: Page, owner: TestUser) {
  await openApp(page, owner)
  await openPetTab(page, 'Profile')
  await pressButton(page, 'Edit Biscuit')
}

async function deletePet(page: Page) {
  await pressButton(page, 'Delete pet')
  const response = page.waitForResponse(response => response.request().method() === 'DELETE')
  await pressButton(page, 'Delete')
  await response
}

let otherPage: Page
test.beforeEach(async ({ page, owner, openDevice }) => {
  await createPet(owner)
  otherPage = await openDevice()
  await Promise.all([openPetForm(page, owner), openPetForm(otherPage, owner)])
})

test('the later edit of each field wins on both devices', async ({ page, context }) => {
  await context.setOffline(true)
  await fillField(page, 'Name', 'Rex')
  await fillField(page, 'Colour and markings', 'Golden')
  await pressButton(page, 'Save')
  await fillField(otherPage, 'Name', 'Max')
  await pressButton(otherPage, 'Save')

  await context.setOffline(false)

  for (const devicePage of [page, otherPage]) {
    await expect(getVisibleText(devicePage, 'Max')).toBeVisible()
    await expect(getVisibleText(devicePage, 'Golden')).toBeVisible()
  }
})

test('an open form reports that another device deleted its pet', async ({ page }) => {
  await fillField(page, 'Name', 'Rex')

  await deletePet(otherPage)
  await pressButton(page, 'Go to My Pets')

  await expect(page.getByText('Add your first pet')).toBeVisible()
})

test('an offline edit of a pet that another device deleted is reported', async ({
  page,
  context,
}) => {
  await context.setOffline(true)
  await fillField(page, 'Name', 'Rex')
  await pressButton(page, 'Save')
  await deletePet(otherPage)

  await context.setOffline(false)
  await pressButton(page, 'Go to My Pets')

  await expect(page.getByRole('button', { name: '1 change couldn’t be saved.' })).toBeVisible()
})

test('a code regenerated on another device replaces the revoked one', async ({ page }) => {
  const codePattern = /^\w{5}-\w{5}$/
  for (const devicePage of [page, otherPage]) {
    await pressButton(devicePage, 'Back')
    await devicePage.getByRole('tab', { name: 'QR' }).click()
  }
  const revokedCode = await getVisibleText(page, codePattern).innerText()

  await pressButton(otherPage, 'Regenerate code')
  await pressButton(otherPage, 'Regenerate')

  await expect(getVisibleText(page, codePattern)).not.toHaveText(revokedCode)
})
