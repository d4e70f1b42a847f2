import { defineConfig } from '@playwright/test'
import which from 'which'

import { PREVIEW_URL, SERVER_PORT, SERVER_URL } from './e2e/support/environment'

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: String(process.env.CHROMIUM_PATH ?? which.sync('chromium')) },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev.serve --temporary',
      cwd: `${__dirname}/apps/server`,
      // Each test sends an X-Forwarded-For address of its own, so tests share no rate limit.
      env: { PORT: String(SERVER_PORT), TRUSTED_PROXY_COUNT: '1' },
      url: `${SERVER_URL}/health`,
      timeout: 240_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: `npx sirv dev/preview/dist --single --quiet --port ${SERVER_PORT + 1}`,
      cwd: __dirname,
      url: PREVIEW_URL,
    },
  ],
})
