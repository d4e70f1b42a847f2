import { screen } from '@testing-library/react-native'

import { fillField, pressButton, pressControl } from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'

import { insertPetPhoto, openGallery, pet, setOnline } from './gallery-fixture'

describe('the viewer', () => {
  let photo: Schemas['PhotoResponse']
  beforeEach(async () => {
    photo = insertPetPhoto()
    insertPetPhoto({ caption: 'Beach', album: 'Walks' })
    await openGallery()
    await pressButton('Photo 1')
  })

  test('turns to the next photo', async () => {
    await pressButton('Next photo')

    expect(screen.getByText('Beach')).toBeOnTheScreen()
  })

  test('shows a caption that was saved offline', async () => {
    await setOnline(false)

    await pressButton('Edit')
    await fillField('Caption', ' First snow ')
    await pressButton('Save')

    expect(screen.getByText('First snow')).toBeOnTheScreen()
  })

  test('refuses a caption over 200 characters', async () => {
    await pressButton('Edit')
    await fillField('Caption', 'a'.repeat(201))
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Keep this to 200 characters')
  })

  test('asks before discarding a typed caption', async () => {
    await pressButton('Edit')
    await fillField('Caption', 'First snow')
    await pressButton('Close')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('saves a suggested album', async () => {
    await pressButton('Edit')
    await fillField('Album', 'wa')
    await pressControl('radio', 'Walks')
    await pressButton('Save')

    expect(photo.album).toBe('Walks')
  })

  test('sets the cover', async () => {
    await pressButton('Set as cover')

    expect(pet.coverPhotoId).toBe(photo.id)
  })

  test('shows the next photo after a delete', async () => {
    await pressButton('Delete')
    await pressButton('Delete photo')

    expect(screen.getByText('Beach')).toBeOnTheScreen()
  })

  test('removes a cover that is deleted offline from the pet at once', async () => {
    await pressButton('Set as cover')
    await setOnline(false)
    expect(
      screen.root.findAll(node => String(node.props.recyclingKey).includes(photo.id))
    ).not.toHaveLength(0)

    await pressButton('Delete')
    await pressButton('Delete photo')

    expect(
      screen.root.findAll(node => String(node.props.recyclingKey).includes(photo.id))
    ).toHaveLength(0)
  })
})
