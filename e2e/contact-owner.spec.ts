import { SERVER_URL } from './support/environment'
import { expect, fillField, openApp, pressButton, test } from './support/fixtures'
import { createLostReport } from './support/lost-reports'
import { listMailboxEntries } from './support/mailbox'
import { openInbox, sendWebMessage } from './support/messages'
import { createPet, createPetWithCover } from './support/pets'

test('acceptance 5: a finder’s message and location reach the owner', async ({
  page,
  owner,
  openDevice,
}) => {
  const pet = await createPet(owner)
  await openApp(page, owner)
  const registration = page.waitForResponse(response => response.request().method() === 'PUT')
  await pressButton(page, 'Turn on notifications')
  const { pushToken } = (await registration).request().postDataJSON() as { pushToken: string }
  await page.getByRole('tab', { name: 'Inbox' }).click()
  const finderPage = await openDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 53.8213, longitude: -1.579 },
  })

  await finderPage.goto(pet.tag.url)
  await fillField(finderPage, 'Message', 'Found near the park')
  await finderPage.getByRole('switch', { name: 'Share my location' }).check()
  await finderPage.getByText('Location added').waitFor()
  await pressButton(finderPage, 'Send to owner')

  await page.getByRole('button', { name: 'Found near the park' }).click({ timeout: 10_000 })
  await expect(page.getByText('53.8213, -1.5790')).toBeVisible()
  await expect
    .poll(() => listMailboxEntries(pushToken))
    .toMatchObject([{ title: 'New message about Biscuit' }])
})

test('the owner’s reply appears on the finder’s page under the pet’s name', async ({
  page,
  owner,
  openDevice,
}) => {
  const finderPage = await openDevice()
  await finderPage.goto((await createPet(owner)).tag.url)
  await pressButton(finderPage, 'I have Biscuit')
  await pressButton(finderPage, 'Send to owner')
  await openApp(page, owner)

  await page.getByRole('tab', { name: 'Inbox, 1 unread' }).click()
  await page.getByRole('button', { name: 'I have Biscuit with me.' }).click()
  await fillField(page, 'Write a reply', 'On my way')
  await pressButton(page, 'Send')

  await expect(finderPage.getByRole('article').last()).toHaveText(/On my way\s+Biscuit/)
})

test('a one-tap message keeps the typed text', async ({ page, owner }) => {
  await page.goto((await createPet(owner)).tag.url)
  await fillField(page, 'Message', 'By the gate')

  await pressButton(page, 'I saw Biscuit')
  await pressButton(page, 'I have Biscuit')

  await expect(page.getByLabel('Message')).toHaveValue('I have Biscuit with me. By the gate')
})

test('the contact form works without JavaScript', async ({ owner, openDevice }) => {
  const finderPage = await openDevice({ javaScriptEnabled: false })
  await finderPage.goto((await createPet(owner)).tag.url)

  await fillField(finderPage, 'Message', 'Found near the park')
  await pressButton(finderPage, 'Send to owner')

  await expect(finderPage.getByRole('article')).toContainText('Found near the park')
})

test('a message is sent when geolocation never answers', async ({ page, owner }) => {
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined))
  await page.goto((await createPet(owner)).tag.url)

  await pressButton(page, 'I have Biscuit')
  await page.getByRole('switch', { name: 'Share my location' }).check()
  await pressButton(page, 'Send to owner')

  await expect(page.getByText('your message went without it')).toBeVisible()
})

test('the send button is on the first screen of the public page', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner, {
    medicalAlertPublic: 'Diabetic',
    publicFields: ['medicalAlert'],
  })

  await page.goto(pet.tag.url)

  await expect(page.getByRole('button', { name: 'Send to owner' })).toBeInViewport({ ratio: 1 })
})

test('the public page loads nothing from another origin', async ({ page, owner }) => {
  const origins = new Set<string>()
  page.on('request', request => origins.add(new URL(request.url()).origin))

  await page.goto((await createPetWithCover(owner)).tag.url)

  expect([...origins]).toEqual([SERVER_URL])
})

test('a sighting’s time and location reach the owner', async ({ page, owner, openDevice }) => {
  const report = await createLostReport(owner, (await createPet(owner)).id)
  const finderPage = await openDevice()
  await finderPage.goto(`${SERVER_URL}/t/${report.publicCode}`)

  await finderPage.getByText('Seen earlier or elsewhere?').click()
  await finderPage.getByLabel('When').selectOption('About an hour ago')
  await fillField(finderPage, 'Where', 'Ash Road')
  await sendWebMessage(finderPage, 'Under a van')

  await openInbox(page, owner)
  await page.getByRole('button', { name: 'Sighting · from the listing' }).click()
  await expect(page.getByText(/Seen (today|yesterday) around/)).toBeVisible()
  await expect(page.getByText('Ash Road')).toBeVisible()
})
