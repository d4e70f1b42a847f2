// Loads each URL argument with an empty cache on a slow connection, and prints one JSON line each.
import { chromium } from '@playwright/test'
import which from 'which'

const BYTES_PER_SECOND = 400_000 / 8
const NETWORK_CONDITIONS = {
  offline: false,
  latency: 400,
  downloadThroughput: BYTES_PER_SECOND,
  uploadThroughput: BYTES_PER_SECOND,
}
const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 3,
  isMobile: true,
}

/** Runs in the page. */
function readMeasurements(photo) {
  const [navigation] = performance.getEntriesByType('navigation')
  const entries = [navigation, ...performance.getEntriesByType('resource')]
  const [photoEntry] = performance.getEntriesByName(photo.currentSrc)
  const totalBytes = entries.reduce((sum, entry) => sum + entry.transferSize, 0)
  return {
    pageBytes: totalBytes - photoEntry.transferSize,
    photoBytes: photoEntry.transferSize,
    outsideHostCount: new Set(entries.map(entry => new URL(entry.name).host)).size - 1,
    firstTextMs: performance.getEntriesByName('first-contentful-paint')[0].startTime,
  }
}

/** Runs in the page. Resolves with the time at which the complete photo was painted. */
function waitForPhotoPaint(photo) {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('The photo is not the largest contentful paint')), 10_000)
    new PerformanceObserver(list => {
      const paint = list.getEntries().find(entry => entry.element === photo)
      if (paint) resolve(paint.startTime)
    }).observe({ type: 'largest-contentful-paint', buffered: true })
  })
}

async function measurePageLoad(browser, url) {
  const context = await browser.newContext(PHONE_OPTIONS)
  const page = await context.newPage()
  const session = await context.newCDPSession(page)
  await session.send('Network.enable')
  await session.send('Network.emulateNetworkConditions', NETWORK_CONDITIONS)
  await page.goto(url, { waitUntil: 'networkidle' })
  const photo = page.locator('img.cover')
  const photoShownMs = await photo.evaluate(waitForPhotoPaint)
  const measurements = await photo.evaluate(readMeasurements)
  await context.close()
  return { ...measurements, photoShownMs }
}

const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'))
const browser = await chromium.launch({ executablePath })
for (const url of process.argv.slice(2)) {
  console.log(JSON.stringify(await measurePageLoad(browser, url)))
}
await browser.close()
