import { expect, fillField, getVisibleText, pressButton, test } from './support/fixtures'
import {
  contactOwner,
  openInbox,
  openReportDialog,
  sendOwnerReply,
  sendWebMessage,
  submitWebMessage,
} from './support/messages'
import { createPet } from './support/pets'
import { createUser } from './support/users'

test('acceptance 10: the sixth message in an hour is refused', async ({ page, owner }) => {
  const pet = await createPet(owner)
  for (let messageNumber = 1; messageNumber <= 5; messageNumber++) {
    await page.goto(pet.tag.url)
    await sendWebMessage(page, `Message ${messageNumber}`)
  }

  await page.goto(pet.tag.url)
  await submitWebMessage(page, 'Message 6')

  await expect(page.getByRole('alert')).toHaveText('Too many messages, try later')
  expect((await owner.api.GET('/inbox')).data!.items).toMatchObject([{ unreadCount: 5 }])
})

test('the web form keeps its text when a proxy answers 502', async ({ page, owner }) => {
  await page.goto((await createPet(owner)).tag.url)
  await page.route('**/t/*', route => route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }))

  await submitWebMessage(page, 'Found near the park')

  await expect(page.getByRole('alert')).toHaveText('Trotback is unavailable. Try again shortly')
  await expect(page.getByLabel('Message', { exact: true })).toHaveValue('Found near the park')
})

test('a retry after a lost response stores one message', async ({ page, owner }) => {
  await page.goto((await createPet(owner)).tag.url)
  await page.route('**/t/*', route => route.fetch().then(() => route.abort()), { times: 1 })
  await submitWebMessage(page, 'Found near the park')
  await page.getByText('Offline — try again').waitFor()

  await pressButton(page, 'Send to owner')

  await expect(page.getByRole('article')).toHaveText([/Found near the park/])
})

test('the owner reveals a held message', async ({ page, owner }) => {
  await contactOwner((await createPet(owner)).tag.code, { body: 'Pay at bit.ly/x' })
  await openInbox(page, owner)

  await page.getByRole('button', { name: 'Message held back' }).click()
  await pressButton(page, 'Show anyway')

  await expect(getVisibleText(page, 'Pay at bit.ly/x')).toBeVisible()
})

test('the owner’s report closes the finder’s open page', async ({ page, owner, openDevice }) => {
  const finderPage = await openDevice()
  await finderPage.goto((await createPet(owner)).tag.url)
  await sendWebMessage(finderPage, 'Send money first')
  await openInbox(page, owner)
  await page.getByRole('button', { name: 'Send money first' }).click()

  await openReportDialog(page)
  await pressButton(page, 'Report and close')

  await expect(finderPage.getByText('This conversation is closed')).toBeVisible()
  await expect(finderPage.getByRole('button', { name: 'Send' })).toBeHidden()
})

test('the finder copies the private link', async ({ owner, openDevice }) => {
  const finderPage = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] })
  await finderPage.goto((await createPet(owner)).tag.url)
  await sendWebMessage(finderPage, 'Found near the park')

  await pressButton(finderPage, 'Copy link')

  await finderPage.getByText('Link copied').waitFor()
  expect(await finderPage.evaluate(() => navigator.clipboard.readText())).toBe(finderPage.url())
})

test('the owner’s reply reaches a signed-in sender’s inbox', async ({
  page,
  owner,
  openDevice,
}) => {
  const sender = await createUser()
  await contactOwner((await createPet(owner)).tag.code, {}, sender.api)
  const senderPage = await openDevice()
  await openInbox(senderPage, sender)
  await openInbox(page, owner)

  await page.getByRole('button', { name: 'Found near the park' }).click()
  await fillField(page, 'Write a reply', 'On my way')
  await pressButton(page, 'Send')

  await expect(
    senderPage.getByRole('button', { name: 'Biscuit, 1 unread, On my way' })
  ).toBeVisible()
})

test('a long thread opens at its newest message', async ({ page, owner }) => {
  await contactOwner((await createPet(owner)).tag.code)
  for (let replyNumber = 1; replyNumber <= 60; replyNumber++)
    await sendOwnerReply(owner, `Reply ${replyNumber}`)
  await openInbox(page, owner)

  await page.getByRole('button', { name: 'You: Reply 60' }).click()

  await expect(getVisibleText(page, 'Reply 60')).toBeInViewport({ ratio: 1 })
})
