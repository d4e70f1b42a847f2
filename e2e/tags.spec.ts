import { expect, openApp, pressButton, test } from './support/fixtures'
import { createPet, createPetWithCover, openPetTab } from './support/pets'
import { decodeQrCode } from './support/qr-code'

test('acceptance 3: the QR code opens a public page without owner details', async ({
  page,
  owner,
  openDevice,
}) => {
  await createPetWithCover(owner)
  await openApp(page, owner)
  await openPetTab(page, 'QR')
  await page.getByRole('img', { name: 'QR code for Biscuit' }).waitFor()
  const finderPage = await openDevice()

  await finderPage.goto(decodeQrCode(await page.screenshot()))

  await expect(finderPage.getByRole('heading', { name: 'I’m Biscuit' })).toBeVisible()
  await expect(finderPage.getByRole('img', { name: 'Biscuit' })).not.toHaveJSProperty(
    'naturalWidth',
    0
  )
  expect(await finderPage.content()).not.toMatch(
    new RegExp(`Morgan|${owner.email}|${owner.userId}`)
  )
})

test('acceptance 4: regenerating the code deactivates the old link', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'QR')

  await pressButton(page, 'Regenerate code')
  await pressButton(page, 'Regenerate')
  await page.getByText('New code ready').waitFor()
  await page.goto(pet.tag.url)

  await expect(page.locator('body')).toHaveText('This tag is no longer active')
})
