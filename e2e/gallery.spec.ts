import { existsSync, readdirSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { PNG } from 'pngjs'

import { MEDIA_DIRECTORY, SERVER_URL } from './support/environment'
import { expect, fillField, openApp, pressButton, test } from './support/fixtures'
import { addGalleryPhotos, getPhotoTiles } from './support/gallery'
import { createPet, openPetTab, uploadPhoto } from './support/pets'
import type { TestUser } from './support/users'

async function listServerPhotos(owner: TestUser, petId: string) {
  const params = { path: { pet_id: petId } }
  return (await owner.api.GET('/pets/{pet_id}/photos', { params })).data!.items
}

/** Random pixels tell this photo's files from those of the tests that run beside it. */
function createUniquePng() {
  const image = new PNG({ width: 32, height: 32 })
  crypto.getRandomValues(image.data)
  return PNG.sync.write(image)
}

async function findMediaDirectory(content: Buffer) {
  for (const prefix of readdirSync(MEDIA_DIRECTORY)) {
    for (const storageKey of readdirSync(join(MEDIA_DIRECTORY, prefix))) {
      const directory = join(MEDIA_DIRECTORY, prefix, storageKey)
      const original = await readFile(join(directory, 'original.jpg')).catch(() => null)
      if (original?.equals(content)) return directory
    }
  }
  throw new Error(`No original.jpg under ${MEDIA_DIRECTORY} has the given content`)
}

test('acceptance 9: photos added offline are pending, then upload', async ({
  page,
  context,
  owner,
}) => {
  const pet = await createPet(owner)
  await openApp(page, owner)
  await openPetTab(page, 'Gallery')
  await context.setOffline(true)

  await addGalleryPhotos(page, 3)
  await expect(getPhotoTiles(page)).toHaveText(['Pending', 'Pending', 'Pending'])
  await context.setOffline(false)

  await expect(getPhotoTiles(page)).toHaveText(['', '', ''])
  expect(await listServerPhotos(owner, pet.id)).toHaveLength(3)
})

test('acceptance 11: deleting a pet removes its photos and deactivates its tag', async ({
  page,
  request,
  owner,
}) => {
  const pet = await createPet(owner)
  const headers = { Authorization: `Bearer ${owner.token}` }
  const id = crypto.randomUUID()
  const file = { name: 'photo.png', mimeType: 'image/png', buffer: createUniquePng() }
  await request.post(`${SERVER_URL}/pets/${pet.id}/photos`, { headers, multipart: { id, file } })
  const photoUrl = `${SERVER_URL}/photos/${id}`
  const directory = await findMediaDirectory(
    await (await request.get(photoUrl, { headers })).body()
  )
  await openApp(page, owner)
  await openPetTab(page, 'Gallery')

  await pressButton(page, 'Edit Biscuit')
  await pressButton(page, 'Delete pet')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()

  await expect.poll(() => existsSync(directory), { timeout: 30_000 }).toBe(false)
  expect((await request.get(photoUrl, { headers })).status()).toBe(404)
  await page.goto(pet.tag.url)
  await expect(page.locator('body')).toHaveText('This tag is no longer active')
})

test.describe('a gallery of two photos', () => {
  let petId: string
  let photoIds: string[]
  test.beforeEach(async ({ page, owner }) => {
    petId = (await createPet(owner)).id
    photoIds = [(await uploadPhoto(owner, petId)).id, (await uploadPhoto(owner, petId)).id]
    await openApp(page, owner)
    await openPetTab(page, 'Gallery')
  })

  test('stores a caption for the photo that was swiped to', async ({ page, owner }) => {
    await pressButton(page, 'Photo 2')
    await page.getByRole('img', { name: 'Photo 2' }).hover()
    await page.mouse.wheel(-390, 0)
    await page.getByText('1 of 2').waitFor()

    await pressButton(page, 'Edit')
    await fillField(page, 'Caption', 'First snow')
    await pressButton(page, 'Save')

    await expect
      .poll(() => listServerPhotos(owner, petId))
      .toMatchObject([{ caption: 'First snow' }, { caption: null }])
  })

  test('opens a photo at the size of the screen', async ({ page }) => {
    await pressButton(page, 'Photo 1')
    const photo = page.getByRole('img', { name: 'Photo 1' })

    await expect.poll(async () => (await photo.boundingBox())?.height).toBeGreaterThan(600)
  })

  test('zooms on a double tap', async ({ page }) => {
    await pressButton(page, 'Photo 1')
    const photo = page.getByRole('img', { name: 'Photo 1' })

    await photo.dblclick()

    await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900)
  })

  test('is reordered by dragging', async ({ page, owner }) => {
    await pressButton(page, 'Reorder photos')
    const tile = getPhotoTiles(page).first()
    await tile.hover()
    const { x, y, width } = (await tile.boundingBox())!

    await page.mouse.down()
    // The tile grows when the drag starts.
    await expect.poll(async () => (await tile.boundingBox())?.width).toBeGreaterThan(width + 5)
    await page.mouse.move(x + 1.7 * width, y + width / 2, { steps: 20 })
    await page.mouse.up()

    await expect
      .poll(() => listServerPhotos(owner, petId))
      .toMatchObject([{ id: photoIds[1] }, { id: photoIds[0] }])
  })
})
