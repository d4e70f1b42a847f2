import { LONGEST_DESCRIPTION, LONGEST_NAME, openPoster } from '../support/artwork'
import { openApp, pressButton, test } from '../support/fixtures'
import { createLostReport } from '../support/lost-reports'
import { createPet, createPetWithCover } from '../support/pets'
import { capturePrintedPage } from './capture-artwork'
import { captureScreen } from './capture-screen'

// Far from the demo users, so that these pets stay out of their Lost Nearby list.
const INVERNESS = { lat: 57.4778, lng: -4.2247 }

test('poster and share sheet', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner, { breed: 'Golden Retriever', colour: 'Red collar' })
  await createLostReport(owner, pet.id, {
    ...INVERNESS,
    description:
      'Slipped his lead by the river. Friendly but frightened, so please don’t chase him.',
  })
  await openApp(page, owner)
  await openPoster(page)
  await captureScreen(page, 'posters-preview')
  await capturePrintedPage(page, 'posters-printed')
  await page.getByRole('tab', { name: 'Social image' }).click()
  await captureScreen(page, 'posters-social')
  await pressButton(page, 'Back')
  await pressButton(page, 'Share')
  await captureScreen(page, 'posters-share-sheet')
})

test('poster with the longest text and no photo', async ({ page, owner }) => {
  const pet = await createPet(owner, {
    name: LONGEST_NAME,
    breed: ''.padEnd(60, 'Nova Scotia Duck Tolling Retriever '),
    colour: ''.padEnd(100, 'Red with a white chest and paws, '),
    medicalAlertPublic: ''.padEnd(200, 'Diabetic and needs insulin twice a day! No treats. '),
    publicFields: ['breed', 'colour', 'medicalAlert', 'lostDescription'],
  })
  await createLostReport(owner, pet.id, { ...INVERNESS, description: LONGEST_DESCRIPTION })
  await openApp(page, owner)
  await openPoster(page, LONGEST_NAME)
  await capturePrintedPage(page, 'posters-printed-longest')
  await page.getByRole('tab', { name: 'Social image' }).click()
  await captureScreen(page, 'posters-social-longest')
})

test('poster whose photo fails to load', async ({ page, owner }) => {
  await createLostReport(owner, (await createPetWithCover(owner)).id, INVERNESS)
  await page.route('**/photos/*', route => route.abort())
  await openApp(page, owner)
  await openPoster(page)
  await pressButton(page, 'Save')
  await page.getByText('The photo wouldn’t load').waitFor()
  await captureScreen(page, 'posters-photo-failed')
})

test('poster of a pet that is home', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await createLostReport(owner, pet.id, INVERNESS)
  await openApp(page, owner)
  await openPoster(page)
  await owner.api.POST('/pets/{pet_id}/found', { params: { path: { pet_id: pet.id } } })
  await page.getByText('Biscuit is home').waitFor()
  await captureScreen(page, 'posters-pet-home')
})
