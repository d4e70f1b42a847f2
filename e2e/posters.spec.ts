import {
  LONGEST_DESCRIPTION,
  LONGEST_NAME,
  openPoster,
  printArtwork,
  saveArtwork,
  scanPrintedRegion,
} from './support/artwork'
import { expect, fillField, openApp, pressButton, test } from './support/fixtures'
import { createLostReport } from './support/lost-reports'
import { createPet, createPetWithCover } from './support/pets'
import { decodeQrCode } from './support/qr-code'

const MAIN_CODE_REGION_MM = { left: 139, top: 38, width: 48, height: 130 }
const FIRST_TAB_REGION_MM = { left: 0, top: 207, width: 31, height: 48 }

test.describe('a lost pet’s poster', () => {
  let pet: Awaited<ReturnType<typeof createPet>>

  test.beforeEach(async ({ page, owner }) => {
    const { id } = await createPetWithCover(owner)
    await createLostReport(owner, id)
    pet = (await owner.api.GET('/pets/{pet_id}', { params: { path: { pet_id: id } } })).data!
    await openApp(page, owner)
    await openPoster(page)
  })

  test('leads to a sighting that the Inbox marks as from the listing', async ({
    page,
    openDevice,
  }) => {
    const scan = await scanPrintedRegion(await printArtwork(page), MAIN_CODE_REGION_MM, 8)
    const finderPage = await openDevice()

    await finderPage.goto(decodeQrCode(scan))
    await fillField(finderPage, 'Message', 'Seen by the river')
    await pressButton(finderPage, 'Send to owner')

    await page.goto('/')
    await page.getByRole('tab', { name: 'Inbox' }).click()
    await expect(page.getByRole('button', { name: 'Seen by the river' })).toContainText(
      'from the listing'
    )
  })

  test('stops working after Mark as found, while the tag works on', async ({
    page,
    openDevice,
  }) => {
    const scan = await scanPrintedRegion(await printArtwork(page), MAIN_CODE_REGION_MM, 8)
    const finderPage = await openDevice()

    await pressButton(page, 'Back')
    const foundResponse = page.waitForResponse(`**/pets/${pet.id}/found`)
    await pressButton(page, 'Mark as found')
    await pressButton(page, 'Yes, back home')
    await foundResponse

    await finderPage.goto(decodeQrCode(scan))
    await expect(finderPage.locator('body')).toHaveText('This tag is no longer active')
    await finderPage.goto(pet.tag.url)
    await expect(finderPage.getByRole('heading', { name: 'I’m Biscuit' })).toBeVisible()
  })

  test('has tear-off tabs with the report’s link', async ({ page }) => {
    const scan = await scanPrintedRegion(await printArtwork(page), FIRST_TAB_REGION_MM, 8)

    expect(decodeQrCode(scan)).toBe(pet.lostReport!.url)
  })

  test('has a social image with the report’s link', async ({ page }) => {
    await page.getByRole('tab', { name: 'Social image' }).click()

    expect(decodeQrCode(await saveArtwork(page))).toBe(pet.lostReport!.url)
  })
})

test('the longest name and description leave the poster’s code readable', async ({
  page,
  owner,
}) => {
  const { id } = await createPet(owner, { name: LONGEST_NAME })
  await createLostReport(owner, id, { description: LONGEST_DESCRIPTION })
  await openApp(page, owner)
  await openPoster(page, LONGEST_NAME)

  const scan = await scanPrintedRegion(await printArtwork(page), MAIN_CODE_REGION_MM, 8)
  await page.goto(decodeQrCode(scan))

  await expect(page.getByRole('heading', { name: LONGEST_NAME })).toBeVisible()
})

test('the poster shows a name with markup as typed', async ({ page, owner }) => {
  await createLostReport(owner, (await createPet(owner, { name: '<b>Rex</b>' })).id)
  await openApp(page, owner)

  await openPoster(page, '<b>Rex</b>')

  await expect(page.getByRole('img', { name: 'Poster preview' })).toContainText('<b>Rex</b>')
})
