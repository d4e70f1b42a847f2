import { SERVER_URL } from '../support/environment'
import { pressButton, test } from '../support/fixtures'
import { createPetWithCover } from '../support/pets'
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
  await pressButton(page, 'Send to owner')
  await captureScreen(page, 'web-conversation')
  await page.goto(`${SERVER_URL}/t/0000000000`)
  await captureScreen(page, 'web-inactive')
})
