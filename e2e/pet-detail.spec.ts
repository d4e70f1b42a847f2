import type { Page } from '@playwright/test'

import { expect, openApp, pressButton, test } from './support/fixtures'
import { createPet, openPetTab } from './support/pets'

const HEADER_BAR_HEIGHT = 60

async function getTabsOffset(page: Page) {
  const box = await page.getByRole('tablist', { name: 'Pet sections' }).boundingBox()
  return Math.round(box!.y)
}

test.beforeEach(async ({ page, owner }) => {
  await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'Profile')
})

test('a short profile scrolls until the photo header is collapsed', async ({ page }) => {
  await page.mouse.wheel(0, 600)

  await expect.poll(() => getTabsOffset(page)).toBe(HEADER_BAR_HEIGHT)
})

test('the photo header collapses for the Vet tab and expands for the Profile tab', async ({
  page,
}) => {
  const expandedOffset = await getTabsOffset(page)

  await page.getByRole('tab', { name: 'Vet' }).click()
  await expect.poll(() => getTabsOffset(page)).toBe(HEADER_BAR_HEIGHT)
  await page.getByRole('tab', { name: 'Profile' }).click()

  await expect.poll(() => getTabsOffset(page)).toBe(expandedOffset)
})

test('the return key moves through the Pet Form’s visible text fields', async ({ page }) => {
  await pressButton(page, 'Edit Biscuit')
  await page.getByRole('radio', { name: 'Estimate' }).click()
  await page.getByRole('textbox', { name: 'Name' }).focus()

  for (const name of ['Breed', 'Years', 'Months', 'Colour and markings']) {
    await page.keyboard.press('Enter')
    await expect(page.getByRole('textbox', { name })).toBeFocused()
  }
})
