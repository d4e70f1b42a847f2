// Renders the app's icons and splash image from the site's favicon.
import { readFile } from 'node:fs/promises'

import { chromium } from '@playwright/test'
import which from 'which'

const SOURCE_PATH = 'apps/server/trotback/web/static/favicon.svg'
const OUTPUT_DIRECTORY = 'apps/mobile/assets/icons'

// The system rounds an app icon's corners.
const SQUARE_BACKGROUND = '#background { rx: 0 }'
const NO_BACKGROUND = '#background { display: none }'
const NO_HOUSE = '#house { display: none }'
const GRADIENT_HOUSE = '#house { fill: url(#gradient) }'
// Android may crop an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_SAFE_ZONE = 'svg { scale: 0.64 }'
const NO_PADDING = 'svg { scale: 1.4 }'

const ICONS = [
  { path: `${OUTPUT_DIRECTORY}/app.png`, size: 1024, styles: [SQUARE_BACKGROUND] },
  { path: `${OUTPUT_DIRECTORY}/logo.png`, size: 1024, styles: [NO_BACKGROUND, GRADIENT_HOUSE] },
  {
    path: `${OUTPUT_DIRECTORY}/adaptive-foreground.png`,
    size: 1024,
    styles: [NO_BACKGROUND, ADAPTIVE_SAFE_ZONE],
  },
  {
    path: `${OUTPUT_DIRECTORY}/adaptive-background.png`,
    size: 1024,
    styles: [SQUARE_BACKGROUND, NO_HOUSE],
  },
  { path: `${OUTPUT_DIRECTORY}/notification.png`, size: 96, styles: [NO_BACKGROUND, NO_PADDING] },
  { path: 'dev/preview/favicon.png', size: 96, styles: [] },
]

const svg = await readFile(SOURCE_PATH, 'utf8')
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
})
for (const { path, size, styles } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } })
  await page.setContent(`<style>body { margin: 0 } ${styles.join(' ')}</style>${svg}`)
  await page.screenshot({ path, omitBackground: true })
}
await browser.close()
