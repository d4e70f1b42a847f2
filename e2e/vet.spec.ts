import { format } from 'date-fns/format'
import { subDays } from 'date-fns/subDays'

import { DEMO_IMAGE_DIRECTORY, SERVER_URL } from './support/environment'
import {
  chooseLibraryPhotos,
  expect,
  fillField,
  getVisibleText,
  openApp,
  pickDate,
  pressButton,
  test,
} from './support/fixtures'
import { createPet, openPetTab } from './support/pets'
import { listVetRecords } from './support/vet'

test('acceptance 8: a vaccination with a past next-due date is overdue', async ({
  page,
  owner,
}) => {
  await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'Vet')

  await pressButton(page, 'Add record')
  await page.getByRole('radio', { name: 'Vaccination' }).click()
  await fillField(page, 'Title', 'Rabies')
  await pickDate(page, 'Next due', format(subDays(new Date(), 8), 'yyyy-MM-dd'))
  await pressButton(page, 'Save')

  await expect(page.getByRole('button', { name: 'Rabies' })).toContainText('Overdue by')
})

test('a record and photo saved with no connection are sent after a restart', async ({
  page,
  owner,
}) => {
  const pet = await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'Vet')
  await page.route(`${SERVER_URL}/**`, route => route.abort())

  await pressButton(page, 'Add record')
  await fillField(page, 'Title', 'Rabies')
  await pressButton(page, 'Attach a photo')
  await chooseLibraryPhotos(page, [`${DEMO_IMAGE_DIRECTORY}/dog_spaniel_1.jpg`])
  await pressButton(page, 'Save')
  await getVisibleText(page, 'Record saved').waitFor()
  await page.unrouteAll()
  await page.reload()

  await expect
    .poll(() => listVetRecords(owner, pet.id))
    .toMatchObject([{ title: 'Rabies', attachmentPhotoId: expect.any(String) }])
})
