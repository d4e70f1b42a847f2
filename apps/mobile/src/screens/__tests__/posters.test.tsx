import { insertLostPet } from '@dev/fakes/api/lost-reports'
import { FakeServices } from '@dev/fakes/services'
import { fireEvent, screen, within } from '@testing-library/react-native'

import { advanceTime, pressButton, pressControl, renderApp } from '@/__tests__/render-app'
import { DRAW_DELAY_MS, PHOTO_TIMEOUT_MS } from '@/components/artwork/ArtworkRenderer'

const REPORT_URL = 'https://trotback.example/t/R4P8T2VN6D'

let services: FakeServices
beforeEach(() => {
  services = new FakeServices()
})

async function openLostPet(coverPhotoId: string | null = null) {
  insertLostPet(services.http.tables, { coverPhotoId })
  await renderApp(services)
  await pressButton(/Biscuit/)
}

describe('the share sheet', () => {
  beforeEach(async () => {
    await openLostPet()
    await pressButton('Share')
  })

  test('shares the report’s link with the name and area', async () => {
    await pressButton('Share link')

    expect(services.sharing.sharedTexts).toEqual([
      `Biscuit is missing near Headingley. If you’ve seen Biscuit, please send a message here: ${REPORT_URL}`,
    ])
  })

  test('copies the report’s link', async () => {
    await pressButton('Copy link')

    expect(services.sharing.copiedTexts).toEqual([REPORT_URL])
  })

  test('shares the social image', async () => {
    await pressButton('Share image')
    await advanceTime(DRAW_DELAY_MS)

    expect(services.artwork.outputs).toEqual([{ action: 'share', fileName: 'Biscuit-lost.png' }])
  })
})

test('the poster screen saves the selected format', async () => {
  await openLostPet()
  await pressButton('Poster')

  await pressControl('tab', 'Social image')
  await pressButton('Save')
  await advanceTime(DRAW_DELAY_MS)

  expect(services.artwork.outputs).toEqual([{ action: 'save', fileName: 'Biscuit-lost.png' }])
})

describe('printing a poster with a photo', () => {
  beforeEach(async () => {
    await openLostPet(crypto.randomUUID())
    await pressButton('Poster')
    await pressButton('Print')
  })

  async function emitPhotoEvent(eventName: 'load' | 'error') {
    const options = { includeHiddenElements: true }
    const artwork = within(screen.getByTestId('artwork', options))
    fireEvent(artwork.getByTestId('artwork-photo', options), eventName, { nativeEvent: {} })
    await advanceTime(DRAW_DELAY_MS)
  }

  test('waits while the photo loads', async () => {
    await advanceTime(PHOTO_TIMEOUT_MS / 2)

    expect(services.artwork.outputs).toEqual([])
  })

  test('starts once the photo has loaded', async () => {
    await emitPhotoEvent('load')

    expect(services.artwork.outputs).toEqual([
      { action: 'print', fileName: 'Biscuit-lost-poster.png' },
    ])
  })

  test('warns if the photo fails to load', async () => {
    await emitPhotoEvent('error')

    expect(screen.getByText(/The photo wouldn’t load/)).toBeOnTheScreen()
  })

  test('warns if the photo times out', async () => {
    await advanceTime(PHOTO_TIMEOUT_MS)

    expect(screen.getByText(/The photo wouldn’t load/)).toBeOnTheScreen()
  })
})
