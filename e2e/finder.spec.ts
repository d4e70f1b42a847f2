import type { Page } from '@playwright/test'

import { setCameraImage } from './support/camera'
import { SERVER_URL } from './support/environment'
import { expect, fillField, getVisibleText, openApp, pressButton, test } from './support/fixtures'
import { openLostNearby } from './support/lost-nearby'
import { createLostReport } from './support/lost-reports'
import { createPet, openPetTab } from './support/pets'
import { createUser } from './support/users'

const BELFAST = { lat: 54.6, lng: -5.93 }

async function replyFromInbox(ownerPage: Page, messageText: string) {
  await ownerPage.getByRole('tab', { name: 'Inbox, 1 unread' }).click()
  await ownerPage.getByRole('button', { name: messageText }).click()
  await fillField(ownerPage, 'Write a reply', 'Coming now')
  await pressButton(ownerPage, 'Send')
}

test('a sighting from Lost Nearby reaches the owner, and the reply the neighbour', async ({
  page,
  owner,
  openDevice,
}) => {
  await createLostReport(owner, (await createPet(owner)).id, BELFAST)
  const ownerPage = await openDevice()
  await openApp(ownerPage, owner)
  await openLostNearby(page, await createUser(), BELFAST)

  await page.getByRole('button', { name: 'Biscuit' }).click()
  await page.getByRole('radio', { name: 'I saw Biscuit' }).click()
  await fillField(page, 'Where', 'Botanic Gardens')
  await pressButton(page, 'Send to owner')
  await page.getByRole('button', { name: 'Share link' }).waitFor()
  await pressButton(page, 'Back')
  await replyFromInbox(ownerPage, 'I saw Biscuit.')

  await expect(ownerPage.getByText('Botanic Gardens')).toBeVisible()
  await page.getByRole('tab', { name: 'Inbox, 1 unread' }).click()
  await expect(page.getByRole('button', { name: 'Coming now' })).toContainText('Biscuit')
})

test('a signed-out finder types a code and reads the reply after a restart', async ({
  page,
  owner,
  openDevice,
}) => {
  const { code } = (await createPet(owner)).tag
  const ownerPage = await openDevice()
  await openApp(ownerPage, owner)
  await page.goto('/')

  await pressButton(page, 'I found a pet')
  await fillField(page, 'Or type the code', `${code.slice(0, 5)} ${code.slice(5)}`.toLowerCase())
  await pressButton(page, 'Find this pet')
  await page.getByRole('radio', { name: 'I have Biscuit' }).click()
  await pressButton(page, 'Send to owner')
  await replyFromInbox(ownerPage, 'I have Biscuit with me.')
  await page.reload()
  await page.getByRole('button', { name: /^Biscuit/ }).click()

  await expect(getVisibleText(page, 'Coming now')).toBeVisible()
})

test('scanning the QR tab’s code opens the profile', async ({ page, owner, openDevice }) => {
  await createPet(owner)
  const ownerPage = await openDevice()
  await openApp(ownerPage, owner)
  await openPetTab(ownerPage, 'QR')
  await page.goto('/')
  await setCameraImage(page, await ownerPage.getByRole('img', { name: 'QR code' }).screenshot())

  await pressButton(page, 'I found a pet')

  await expect(page.getByRole('heading', { name: 'I’m Biscuit' })).toBeVisible()
})

test('opening a lost pet’s tag link twice counts one scan', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await createLostReport(owner, pet.id)

  for (let launchIndex = 0; launchIndex < 2; launchIndex++)
    await Promise.all([page.waitForResponse('**/scans'), page.goto(`/t/${pet.tag.code}`)])

  const { data } = await owner.api.GET('/pets/{pet_id}', { params: { path: { pet_id: pet.id } } })
  expect(data?.lostReport?.scanCount).toBe(1)
})

test('the home page opens a typed code without JavaScript', async ({ owner, openDevice }) => {
  const { code } = (await createPet(owner)).tag
  const page = await openDevice({ javaScriptEnabled: false })
  await page.goto(SERVER_URL)

  await page.getByLabel('Code on the tag or poster').fill(code.toLowerCase())
  await pressButton(page, 'Find this pet')

  await expect(page.getByRole('heading', { name: 'I’m Biscuit' })).toBeVisible()
})
