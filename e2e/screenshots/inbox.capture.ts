import { SERVER_URL } from '../support/environment'
import { fillField, pressButton, test } from '../support/fixtures'
import { createLostReport } from '../support/lost-reports'
import { contactOwner, openInbox, openReportDialog } from '../support/messages'
import { createPet, createPetWithCover } from '../support/pets'
import { createUser, signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

const SHARED_POINT = { lat: 53.994, lng: -1.5384 }

test('inbox', async ({ page }) => {
  await openInbox(page, await signInDemoUser())
  await captureScreen(page, 'inbox-list')
  await page.getByRole('button', { name: 'Tabby cat' }).click()
  await captureScreen(page, 'inbox-sighting')
})

test('inbox without threads', async ({ page, owner }) => {
  await openInbox(page, owner)
  await captureScreen(page, 'inbox-empty')
})

test('inbox without a response', async ({ page, owner }) => {
  await page.route(`${SERVER_URL}/inbox`, () => undefined)
  await openInbox(page, owner)
  await captureScreen(page, 'inbox-loading')
  await page.route(`${SERVER_URL}/inbox`, route => route.abort())
  await openInbox(page, owner)
  await captureScreen(page, 'inbox-offline')
})

test('owner’s thread', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner)
  await createLostReport(owner, pet.id)
  await contactOwner(pet.tag.code, {
    ...SHARED_POINT,
    senderName: 'Sam',
    contactShared: '07700 900123',
  })
  await openInbox(page, owner)
  await page.getByRole('button', { name: 'Sam' }).click()
  await fillField(page, 'Write a reply', 'Thank you! I can be there in ten minutes.')
  await pressButton(page, 'Send')
  await page.getByText('Sent as Biscuit').waitFor()
  await captureScreen(page, 'inbox-thread')
  await fillField(
    page,
    'Write a reply',
    'Meet me by the main gate, which is here:\nexample.com/map'
  )
  await pressButton(page, 'Send')
  await captureScreen(page, 'inbox-thread-refused')
  await openReportDialog(page)
  await captureScreen(page, 'inbox-thread-report')
  await pressButton(page, 'Report and close')
  await captureScreen(page, 'inbox-thread-closed')
  await owner.api.DELETE('/pets/{pet_id}', { params: { path: { pet_id: pet.id } } })
  await page.getByText('no longer available').waitFor()
  await captureScreen(page, 'inbox-thread-deleted')
})

test('quarantined message with the longest text', async ({ page, owner }) => {
  const pet = await createPet(owner, { name: 'Sir Reginald Fluffington of Upper Armley' })
  await createLostReport(owner, pet.id)
  const body = `${'I have your dog and he is well. '.repeat(31)}bit.ly/x`
  await contactOwner(pet.tag.code, { ...SHARED_POINT, body })
  await openInbox(page, owner)
  await captureScreen(page, 'inbox-list-longest')
  await page.getByRole('button', { name: 'Message held back' }).click()
  await captureScreen(page, 'inbox-thread-held')
  await pressButton(page, 'Show anyway')
  await captureScreen(page, 'inbox-thread-longest')
})

test('finder’s thread', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner)
  const sender = await createUser()
  await contactOwner(pet.tag.code, {}, sender.api)
  await openInbox(page, sender)
  await page.getByRole('button', { name: 'Biscuit' }).click()
  await captureScreen(page, 'inbox-finder-thread')
  await page.context().grantPermissions([])
  await page.getByRole('checkbox', { name: 'Add location' }).click()
  await captureScreen(page, 'inbox-finder-location-refused')
  await page.context().grantPermissions(['geolocation'])
  await page.context().setGeolocation({ latitude: SHARED_POINT.lat, longitude: SHARED_POINT.lng })
  await page.getByRole('checkbox', { name: 'Add location' }).click()
  await page.getByRole('checkbox', { name: 'Add contact' }).click()
  await fillField(page, 'Phone or email', 'call me')
  await pressButton(page, 'Send')
  await captureScreen(page, 'inbox-finder-attachments')
  await fillField(page, 'Phone or email', '07700 900123')
  await pressButton(page, 'Send')
  await captureScreen(page, 'inbox-finder-attachments-sent')
  for (const body of ['example.com/map', 'I can wait until six'])
    await contactOwner(pet.tag.code, { body }, sender.api)
  await captureScreen(page, 'inbox-finder-last-message')
  await pressButton(page, 'Conversation options')
  await captureScreen(page, 'inbox-finder-menu')
})
