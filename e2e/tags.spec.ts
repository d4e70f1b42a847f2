import { LONGEST_NAME, printArtwork, saveArtwork, scanPrintedRegion } from './support/artwork'
import { expect, openApp, pressButton, test } from './support/fixtures'
import { createPet, createPetWithCover, openPetTab } from './support/pets'
import { decodeQrCode } from './support/qr-code'

const SMALLEST_TAG_REGION_MM = { left: 0, top: 22, width: 30, height: 56 }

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

test('the smallest printed tag decodes at 8 px/mm, slightly blurred', async ({ page, owner }) => {
  const pet = await createPet(owner, { name: LONGEST_NAME })
  await openApp(page, owner)
  await openPetTab(page, 'QR', LONGEST_NAME)

  const scan = await scanPrintedRegion(await printArtwork(page), SMALLEST_TAG_REGION_MM, 8)

  expect(decodeQrCode(scan)).toBe(pet.tag.url)
})

for (const format of ['A4', 'Letter']) {
  test(`the tag sheet prints on one ${format} page`, async ({ page, owner }) => {
    await createPetWithCover(owner)
    await openApp(page, owner)
    await openPetTab(page, 'QR')

    const pdf = await (await printArtwork(page)).pdf({ format })

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
  })
}

test('the saved tag image holds the tag link', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'QR')

  expect(decodeQrCode(await saveArtwork(page))).toBe(pet.tag.url)
})
