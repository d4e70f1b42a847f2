import { SERVER_URL } from '../support/environment'
import { fillField, pressButton, test } from '../support/fixtures'
import { createLostReport } from '../support/lost-reports'
import { sendWebMessage, submitWebMessage } from '../support/messages'
import { createPet, createPetWithCover } from '../support/pets'
import { captureScreen } from './capture-screen'

test('finder pages', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner, {
    breed: 'Golden Retriever',
    temperamentTags: ['Friendly', 'Playful'],
    medicalAlertPublic: 'Needs a tablet every day.',
    publicFields: ['breed', 'temperament', 'medicalAlert'],
  })
  await page.goto(pet.tag.url)
  await pressButton(page, 'I have Biscuit')
  await captureScreen(page, 'web-profile')
  const report = await createLostReport(owner, pet.id)
  await page.goto(`${SERVER_URL}/t/${report.publicCode}`)
  await pressButton(page, 'I saw Biscuit')
  await captureScreen(page, 'web-sighting')
  await page.getByText('Seen earlier or elsewhere?').click()
  await page.getByLabel('When').selectOption('About an hour ago')
  await fillField(page, 'Where', 'Ash Road, by the allotments')
  await fillField(page, 'Phone or email', 'call me')
  await pressButton(page, 'Send to owner')
  await captureScreen(page, 'web-sighting-error')
  await fillField(page, 'Phone or email', '07700 900123')
  await pressButton(page, 'Send to owner')
  await captureScreen(page, 'web-conversation')
  await page.goto(`${SERVER_URL}/t/0000000000`)
  await captureScreen(page, 'web-inactive')
})

test('conversation limits', async ({ page, owner }) => {
  await page.goto((await createPet(owner)).tag.url)
  for (const text of ['Found him', 'By the bandstand', 'I can wait', 'example.com/map'])
    await sendWebMessage(page, text)
  await captureScreen(page, 'web-conversation-held')
  await sendWebMessage(page, 'Opposite the café')
  await submitWebMessage(page, 'Are you there?')
  await captureScreen(page, 'web-conversation-limit')
  await page.getByText('Report abuse').click()
  await pressButton(page, 'Report and close')
  await captureScreen(page, 'web-conversation-closed')
})

test('profile report', async ({ page, owner }) => {
  await page.goto(`${SERVER_URL}/report/${(await createPet(owner)).tag.code}`)
  await page.getByLabel('It’s a scam or a fake').check()
  await captureScreen(page, 'web-report')
  await pressButton(page, 'Send report')
  await captureScreen(page, 'web-report-sent')
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('unsent message', async ({ page, owner }) => {
    const pet = await createPet(owner)
    await page.goto(pet.tag.url)
    await owner.api.DELETE('/pets/{pet_id}', { params: { path: { pet_id: pet.id } } })
    await submitWebMessage(page, 'Found near the park')
    await captureScreen(page, 'web-unsent-message')
  })
})
