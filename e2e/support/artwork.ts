import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { pressButton } from './fixtures'

const LETTER_VIEWPORT = { width: 816, height: 1056 }

export const LONGEST_NAME = 'Lord Bartholomew Wigglesworth Montgomery'
export const LONGEST_DESCRIPTION =
  'Slipped out of the back gate during the fireworks and is very nervous, so please don’t chase or call.\n'
    .repeat(5)
    .slice(0, 500)

export async function openPoster(page: Page, petName = 'Biscuit') {
  await page.getByRole('button', { name: petName }).click()
  await pressButton(page, 'Poster')
}

/** Presses Save, which in the preview downloads the PNG. */
export async function saveArtwork(page: Page) {
  const download = page.waitForEvent('download')
  await pressButton(page, 'Save')
  return readFile(await (await download).path())
}

/** Presses Print, and opens the printed document in a new page. */
export async function printArtwork(page: Page) {
  await pressButton(page, 'Print')
  const html = await page.locator('#print-frame').getAttribute('srcdoc')
  const printedPage = await page.context().newPage()
  await printedPage.setViewportSize(LETTER_VIEWPORT)
  await printedPage.emulateMedia({ colorScheme: 'light' })
  // The image is a blob of the preview's origin.
  await printedPage.goto('/metadata.json')
  await printedPage.setContent(html!)
  return printedPage
}

interface Region {
  left: number
  top: number
  width: number
  height: number
}

/** Returns a region of the printed image as a greyscale PNG, slightly out of focus. */
export async function scanPrintedRegion(printedPage: Page, regionMm: Region, pixelsPerMm: number) {
  const dataUrl = await printedPage.locator('img').evaluate(
    (image: HTMLImageElement, { left, top, width, height, scale }) => {
      const mmPerCssPixel = 25.4 / 96
      const canvas = document.createElement('canvas')
      Object.assign(canvas, { width: width * scale, height: height * scale })
      const context = canvas.getContext('2d')!
      context.filter = 'grayscale(1) blur(1px)'
      context.scale(scale, scale)
      context.drawImage(
        image,
        -left,
        -top,
        image.width * mmPerCssPixel,
        image.height * mmPerCssPixel
      )
      return canvas.toDataURL()
    },
    { ...regionMm, scale: pixelsPerMm }
  )
  return Buffer.from(dataUrl.split(',')[1]!, 'base64')
}
