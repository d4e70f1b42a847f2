import { SERVER_URL } from '../support/environment'
import { fillField, openApp, pressButton, test } from '../support/fixtures'
import { addGalleryPhotos, getPhotoTiles } from '../support/gallery'
import { createPet, openPetTab } from '../support/pets'
import { signInDemoUser } from '../support/users'
import { captureScreen } from './capture-screen'

const PHOTOS_URL = `${SERVER_URL}/pets/*/photos`

test('gallery', async ({ page, context }) => {
  await openApp(page, await signInDemoUser())
  await openPetTab(page, 'Gallery')
  await getPhotoTiles(page).last().locator('img').waitFor()
  await captureScreen(page, 'gallery-grid')
  await pressButton(page, 'Reorder photos')
  await captureScreen(page, 'gallery-reorder')
  await getPhotoTiles(page).nth(1).click()
  await captureScreen(page, 'gallery-move-sheet')
  await pressButton(page, 'Close')
  await pressButton(page, 'Done')
  await getPhotoTiles(page).nth(1).click()
  await captureScreen(page, 'gallery-viewer')
  await pressButton(page, 'Delete')
  await captureScreen(page, 'gallery-delete-dialog')
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Edit')
  await captureScreen(page, 'gallery-details')

  // The device stays offline, so these changes never reach the demo user's data.
  await context.setOffline(true)
  await fillField(page, 'Caption', 'A very long walk by the sea. '.repeat(7).slice(0, 200))
  await fillField(page, 'Album', 'Summer holidays on the Northumbria coast')
  await pressButton(page, 'Save')
  await captureScreen(page, 'gallery-longest-text')
  await pressButton(page, 'Close')
  await addGalleryPhotos(page, 3)
  await page.getByRole('button', { name: '4 changes' }).waitFor()
  await captureScreen(page, 'gallery-offline')
  await page.getByRole('button', { name: '4 changes' }).click()
  await captureScreen(page, 'outbox-waiting')
})

test('gallery failures', async ({ page, owner }) => {
  await createPet(owner)
  await page.route(PHOTOS_URL, () => undefined)
  await openApp(page, owner)
  await openPetTab(page, 'Gallery')
  await captureScreen(page, 'gallery-loading')
  await page.route(PHOTOS_URL, route => route.abort())
  await page.reload()
  await openPetTab(page, 'Gallery')
  await captureScreen(page, 'gallery-error')
  await page.unroute(PHOTOS_URL)
  await pressButton(page, 'Try again')
  await page.getByText('No photos yet').waitFor()
  await captureScreen(page, 'gallery-empty')

  const json = { code: 'corrupt_image', message: 'This photo is damaged and can’t be opened' }
  await page.route(PHOTOS_URL, route => route.fulfill({ status: 503 }))
  await page.route(PHOTOS_URL, route => route.fulfill({ status: 422, json }), { times: 1 })
  await addGalleryPhotos(page, 3)
  await page.getByText('Failed').waitFor()
  await captureScreen(page, 'gallery-failed')
  await getPhotoTiles(page).first().click()
  await captureScreen(page, 'gallery-rejected')
  await pressButton(page, 'Close')
  await pressButton(page, 'Back')
  await captureScreen(page, 'outbox-banner')
  await pressButton(page, '1 change couldn’t be saved.')
  await captureScreen(page, 'outbox-failures')
  await page.unroute(PHOTOS_URL)
  await page.getByRole('button', { name: 'Retry' }).first().click()
  await page.getByText('Nothing left to send').waitFor()
  await captureScreen(page, 'outbox-empty')
})
