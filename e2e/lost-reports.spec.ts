import type { Page } from '@playwright/test'

import { expect, openApp, pressButton, test } from './support/fixtures'
import { createLostReport } from './support/lost-reports'
import { listMailboxEntries } from './support/mailbox'
import { createPet, createPetWithCover } from './support/pets'
import type { TestUser } from './support/users'

async function registerPushToken(user: TestUser) {
  const pushToken = `ExponentPushToken[${user.userId}]`
  await user.api.PUT('/account/push-token', { body: { pushToken } })
  return pushToken
}

/** Pushes arrive in order, so once a message's push is in, no scan alert is still on its way. */
async function listPushTitlesBeforeMessage(finderPage: Page, pushToken: string) {
  const listTitles = async () => (await listMailboxEntries(pushToken)).map(({ title }) => title)
  await pressButton(finderPage, 'I have Biscuit')
  await pressButton(finderPage, 'Send to owner')
  await expect.poll(listTitles).toContain('New message about Biscuit')
  return (await listTitles()).slice(1)
}

test('five loads of a lost pet’s tag page give one alert', async ({ page, owner }) => {
  const pushToken = await registerPushToken(owner)
  const pet = await createPet(owner)
  await createLostReport(owner, pet.id)

  for (let loadCount = 0; loadCount < 5; loadCount++)
    await Promise.all([page.waitForResponse(/\/scans$/), page.goto(pet.tag.url)])

  expect(await listPushTitlesBeforeMessage(page, pushToken)).toEqual([
    'Someone scanned Biscuit’s tag',
  ])
})

test('the tag page of a pet at home gives no alert', async ({ page, owner }) => {
  const pushToken = await registerPushToken(owner)

  await page.goto((await createPet(owner)).tag.url, { waitUntil: 'networkidle' })

  expect(await listPushTitlesBeforeMessage(page, pushToken)).toEqual([])
})

test('the owner’s preview gives no alert', async ({ page, owner }) => {
  const pushToken = await registerPushToken(owner)
  const pet = await createPet(owner)
  await createLostReport(owner, pet.id)

  await page.goto(`${pet.tag.url}?preview=1`, { waitUntil: 'networkidle' })

  expect(await listPushTitlesBeforeMessage(page, pushToken)).toEqual([])
})

test('the status card counts a scan and a sighting live', async ({ page, owner, openDevice }) => {
  const pet = await createPet(owner)
  await createLostReport(owner, pet.id)
  await openApp(page, owner)
  await page.getByRole('button', { name: 'Biscuit' }).click()
  const finderPage = await openDevice()

  await finderPage.goto(pet.tag.url)
  await expect(page.getByLabel('1 tag scan')).toBeVisible()
  await pressButton(finderPage, 'I have Biscuit')
  await pressButton(finderPage, 'Send to owner')

  await expect(page.getByLabel('1 sighting')).toBeVisible()
})

test('the send button is on the first screen of a lost pet’s page', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner, {
    medicalAlertPublic: 'Diabetic',
    publicFields: ['medicalAlert', 'lostDescription'],
  })
  const report = await createLostReport(owner, pet.id, { description: 'Very shy. '.repeat(50) })

  await page.goto(report.url)

  await expect(page.getByRole('button', { name: 'Send to owner' })).toBeInViewport({ ratio: 1 })
})
