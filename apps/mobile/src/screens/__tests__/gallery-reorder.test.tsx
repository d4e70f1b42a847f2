import { fireEvent, screen } from '@testing-library/react-native'
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated'

import { advanceTime, pressButton } from '@/__tests__/render-app'

import { insertPetPhoto, insertPetPhotos, listTileLabels, openGallery } from './gallery-fixture'

// The sortable grid uses parts of Reanimated that its mock omits.
jest.unmock('react-native-reanimated')
// Under Jest the scroll view has no native tag, which Reanimated reports as a missing ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error })

describe('reordering', () => {
  async function performAction(label: string, actionName: string) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } })
    await advanceTime()
  }

  test('works through screen reader actions', async () => {
    insertPetPhoto({ caption: 'Sofa' })
    insertPetPhoto({ caption: 'Beach' })
    await openGallery()
    await pressButton('Reorder photos')

    await performAction('Photo 1 · Sofa', 'later')
    await pressButton('Done')

    expect(listTileLabels()).toEqual(['Photo 1 · Beach', 'Photo 2 · Sofa'])
  })

  test('moves a photo from a later page to the start', async () => {
    const photos = insertPetPhotos(61)
    await openGallery()
    await pressButton('Reorder photos')
    await pressButton('Next page')

    await performAction('Photo 61', 'activate')
    await pressButton('Move to start')

    expect(photos[60]?.sortIndex).toBe(0)
  })
})
