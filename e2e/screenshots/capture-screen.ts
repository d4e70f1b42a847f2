import { resolve } from 'node:path'

import { test, type Page } from '@playwright/test'

// Lets images decode and transitions end.
const SETTLE_DELAY_MS = 700

/** Writes screenshots/<theme>-<width>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0)
  await page.waitForTimeout(SETTLE_DELAY_MS)
  await page.screenshot({
    path: resolve(__dirname, '../../screenshots', test.info().project.name, `${name}.png`),
  })
}
