import { readFile } from 'node:fs/promises'

import { setCameraImage } from '../support/camera'
import { DEMO_IMAGE_DIRECTORY, SERVER_URL } from '../support/environment'
import { fillField, openApp, pressButton, test } from '../support/fixtures'
import { createLostReport } from '../support/lost-reports'
import { createPet, createPetWithCover, openPetTab } from '../support/pets'
import { captureScreen } from './capture-screen'

test('I found a pet', async ({ page, owner }) => {
  await page.goto('/')
  await captureScreen(page, 'found-pet-welcome')
  await pressButton(page, 'I found a pet')
  await captureScreen(page, 'found-pet-start')
  await page.context().grantPermissions([])
  await pressButton(page, 'Scan the tag')
  await fillField(page, 'Or type the code', '7K3MQ')
  await pressButton(page, 'Find this pet')
  await captureScreen(page, 'found-pet-permission-refused')

  await page.context().clearPermissions()
  await openApp(page, owner)
  await captureScreen(page, 'found-pet-my-pets')
  await setCameraImage(page, await readFile(`${DEMO_IMAGE_DIRECTORY}/dog_golden_retriever.jpg`))
  await pressButton(page, 'I found a pet')
  await captureScreen(page, 'found-pet-camera')
})

test('foreign QR code', async ({ page, owner }) => {
  const pet = await createPet(owner)
  const items = [{ ...pet, tag: { ...pet.tag, url: 'https://other.example/menu' } }]
  await page.route(`${SERVER_URL}/pets`, route => route.fulfill({ json: { items } }))
  await openApp(page, owner)
  await openPetTab(page, 'QR')
  await setCameraImage(page, await page.getByRole('img', { name: 'QR code' }).screenshot())
  await pressButton(page, 'Back')
  await pressButton(page, 'I found a pet')
  await pressButton(page, 'Turn torch on')
  await page.getByText('isn’t a Trotback tag').waitFor()
  await captureScreen(page, 'found-pet-foreign-code')
})

test('contacting an owner', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner, {
    breed: 'Golden Retriever',
    colour: 'Golden, white chest',
    medicalAlertPublic: 'Needs a tablet every day.',
    publicFields: ['breed', 'colour', 'medicalAlert', 'lostDescription'],
  })
  const { publicCode } = await createLostReport(owner, pet.id, {
    description: 'Slipped his lead by the river.',
  })
  await page.goto(`/t/${pet.tag.code}`)
  await page.getByRole('heading', { name: 'I’m Biscuit' }).waitFor()
  await captureScreen(page, 'public-profile-lost')
  await page.context().grantPermissions([])
  await page.getByRole('radio', { name: 'I saw Biscuit' }).click()
  await page.getByRole('switch').click()
  await fillField(page, 'Where', 'Victoria Gardens')
  await captureScreen(page, 'public-profile-location-refused')
  await pressButton(page, 'Report this profile')
  await captureScreen(page, 'public-profile-report')
  await pressButton(page, 'Close')
  await page.context().setOffline(true)
  await pressButton(page, 'Send to owner')
  await captureScreen(page, 'public-profile-offline')
  await page.context().setOffline(false)
  await pressButton(page, 'Send to owner')
  await captureScreen(page, 'public-profile-sent')
  await page.reload()
  await page.getByText('Open your conversation').scrollIntoViewIfNeeded()
  await captureScreen(page, 'public-profile-returning')
  await pressButton(page, 'Back')
  await captureScreen(page, 'found-pet-conversations')
  await pressButton(page, 'Remove the conversation about Biscuit')
  await captureScreen(page, 'found-pet-remove-dialog')
  await page.goto(`/t/${publicCode}`)
  await page.getByText('From the owner').waitFor()
  await captureScreen(page, 'public-profile-listing')
})

test('profile states', async ({ page, owner }) => {
  const pet = await createPet(owner, {
    name: 'Sir Reginald Fluffington of Headingley 3',
    temperamentTags: ['Friendly', 'Nervous of traffic'],
  })
  await page.goto(`/t/${pet.tag.code}`)
  await page.getByText('Contact owner').waitFor()
  await captureScreen(page, 'public-profile-longest-name')
  await page.goto('/t/0000000000')
  await captureScreen(page, 'public-profile-inactive')
  await openApp(page, owner)
  await page.goto(`/t/${pet.tag.code}`)
  await page.getByText('Go to my pet').waitFor()
  await captureScreen(page, 'public-profile-own-pet')
  await page.route('**/viewer', () => undefined)
  await page.reload()
  await captureScreen(page, 'public-profile-loading')
  await page.route('**/viewer', route => route.abort())
  await page.reload()
  await captureScreen(page, 'public-profile-error')
})

test('home page', async ({ page }) => {
  await page.goto(SERVER_URL)
  await captureScreen(page, 'web-home')
  await page.getByRole('navigation').scrollIntoViewIfNeeded()
  await captureScreen(page, 'web-home-advice')
  await page.getByRole('textbox').fill('7K3MQ-9XW2B')
  await pressButton(page, 'Find this pet')
  await captureScreen(page, 'web-home-error')
})
