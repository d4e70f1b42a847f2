import { resolve } from 'node:path'

import { test, type Page } from '@playwright/test'

// Lets images decode and transitions end.
const SETTLE_DELAY_MS = 700

/** Runs in the page. Approximates a phone's 200% text, under which titles grow less. */
function enlargeText() {
  const sizes = [
    ...document.querySelectorAll<HTMLElement>('#root :is([dir], input, textarea, span)'),
  ]
    .filter(
      element =>
        !element.dataset.isEnlarged &&
        !element.closest('[aria-hidden="true"]:not(:has(+ textarea)), [role="img"]')
    )
    .map(element => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize) }))
  for (const { element, fontSize } of sizes) {
    const scale = fontSize < 12 ? 1.2 : fontSize <= 16 ? 2 : 1.5
    element.dataset.isEnlarged = 'true'
    Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: '1.4' })
  }
  // The server's pages size their text in rem.
  document.documentElement.style.fontSize = '200%'
}

/** Writes screenshots/<project>/<name>.png, with the project's safe area and text size. */
export async function captureScreen(page: Page, name: string) {
  const { name: projectName, metadata } = test.info().project
  const { insets, hasLargeText } = metadata as { insets: object; hasLargeText: boolean }
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.mouse.move(0, 0)
  await page.waitForTimeout(SETTLE_DELAY_MS)
  if (hasLargeText) {
    await page.evaluate(enlargeText)
    await page.waitForTimeout(SETTLE_DELAY_MS)
  }
  await page.screenshot({
    path: resolve(__dirname, '../../screenshots', projectName, `${name}.png`),
  })
}
