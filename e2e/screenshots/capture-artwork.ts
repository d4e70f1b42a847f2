import type { Page } from '@playwright/test'

import { printArtwork, saveArtwork } from '../support/artwork'
import { captureScreen } from './capture-screen'

export async function capturePrintedPage(page: Page, name: string) {
  const printedPage = await printArtwork(page)
  await captureScreen(printedPage, name)
  await printedPage.close()
}

export async function captureSavedImage(page: Page, name: string) {
  const image = await saveArtwork(page)
  const imagePage = await page.context().newPage()
  await imagePage.goto(`data:image/png;base64,${image.toString('base64')}`)
  await captureScreen(imagePage, name)
  await imagePage.close()
}
