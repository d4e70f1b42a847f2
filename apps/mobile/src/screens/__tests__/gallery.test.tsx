import { screen } from '@testing-library/react-native'

import { advanceTime, pressButton, pressControl, restartApp } from '@/__tests__/render-app'
import { PhotoFileError } from '@/services/photos'

import {
  addPhotos,
  insertPetPhoto,
  insertPetPhotos,
  listTileLabels,
  openGallery,
  services,
  setOnline,
} from './gallery-fixture'

const UPLOAD_ROUTE = 'POST /pets/{pet_id}/photos'

describe('the grid', () => {
  test('omits vet attachments', async () => {
    insertPetPhoto({ type: 'vet_attachment' })

    await openGallery()

    expect(screen.getByText('No photos yet')).toBeOnTheScreen()
  })

  test('mounts only the nearby tiles of 500', async () => {
    insertPetPhotos(500)

    await openGallery()

    expect(listTileLabels()).toContain('Photo 1')
    expect(listTileLabels().length).toBeLessThan(60)
  })

  test('is filtered by album', async () => {
    insertPetPhoto({ caption: 'Sofa' })
    insertPetPhoto({ caption: 'Beach', album: 'Walks' })
    await openGallery()

    await pressControl('radio', 'Walks')

    expect(listTileLabels()).toEqual(['Photo 1 · Beach'])
  })

  test('is readable after an offline restart', async () => {
    insertPetPhoto({ caption: 'Beach' })
    await openGallery()
    await setOnline(false)

    await openGallery(restartApp)

    expect(listTileLabels()).toEqual(['Photo 1 · Beach'])
  })

  test('says that it is incomplete if it was never loaded', async () => {
    services.http.scriptError('GET /pets/{pet_id}/photos', 500)
    await openGallery()

    await addPhotos()

    expect(screen.getByText('Earlier photos haven’t loaded yet.')).toBeOnTheScreen()
  })
})

describe('an added photo', () => {
  test('stays pending across an offline restart', async () => {
    await openGallery()
    await setOnline(false)
    await addPhotos()

    await openGallery(restartApp)

    expect(listTileLabels()).toEqual(['Photo 1 · Pending'])
  })

  test('shows progress while it uploads', async () => {
    services.http.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.4))
    await openGallery()

    await addPhotos()

    expect(screen.getByText('Uploading', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test('is marked failed until a retry succeeds', async () => {
    const restoreRoute = services.http.scriptError(UPLOAD_ROUTE, 500)
    await openGallery()
    await addPhotos()
    expect(listTileLabels()).toEqual(['Photo 1 · Failed'])

    restoreRoute()
    await advanceTime(1000)

    expect(listTileLabels()).toEqual(['Photo 1'])
  })

  test('keeps its position if it becomes the cover before it is uploaded', async () => {
    await openGallery()
    await setOnline(false)
    await addPhotos()
    await addPhotos()
    await pressButton('Photo 2 · Pending')
    await pressButton('Set as cover')
    await pressButton('Close')

    await setOnline(true)

    expect(listTileLabels()).toEqual(['Photo 1', 'Photo 2 · Cover'])
  })

  test('joins the selected album', async () => {
    insertPetPhoto({ album: 'Walks' })
    await openGallery()
    await pressControl('radio', 'Walks')

    await addPhotos()

    expect(listTileLabels()).toEqual(['Photo 1', 'Photo 2'])
  })

  test('that cannot be resized is reported without stopping the others', async () => {
    services.photoPicker.photos.unshift({ uri: 'file:///damaged.jpg', width: 0, height: 0 })
    services.photoFiles.errorsByUri.set('file:///damaged.jpg', new PhotoFileError('resizeFailed'))
    await openGallery()

    await addPhotos()

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 photo not added\. .*damaged/)
    expect(listTileLabels()).toEqual(['Photo 1'])
  })

  test('is refused before picking when the pet has 500', async () => {
    insertPetPhotos(500)
    await openGallery()

    await pressButton('Add photos')

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 500 photos/)
  })

  test('needs the camera permission, with a link to Settings', async () => {
    services.photoPicker.isDenied = true
    await openGallery()

    await pressButton('Add photos')
    await pressButton('Take a photo')

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

describe('a rejected photo', () => {
  let restoreRoute: () => void
  beforeEach(async () => {
    restoreRoute = services.http.scriptError(UPLOAD_ROUTE, 422, { message: 'Too many photos' })
    await openGallery()
    await addPhotos()
    await pressButton('Photo 1 · Not saved')
  })

  test('shows the reason', () => {
    expect(screen.getByText('Too many photos')).toBeOnTheScreen()
  })

  test('keeps its file until it is deleted', async () => {
    expect(services.photoFiles.uris.size).toBe(1)

    await pressButton('Delete')
    await pressButton('Delete photo')

    expect(services.photoFiles.uris.size).toBe(0)
  })

  test('can be sent again', async () => {
    restoreRoute()

    await pressButton('Retry')

    expect(services.http.tables.photos.size).toBe(1)
  })
})
