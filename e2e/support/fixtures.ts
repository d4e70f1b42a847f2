import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test'

import { PREVIEW_URL } from './environment'
import { createClientAddressHeader, createUser, type TestUser } from './users'

interface Fixtures {
  /** A new user with no data. */
  owner: TestUser
  /** Opens a page on another device: a browser context with its own storage and address. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>
}

export const test = base.extend<Fixtures>({
  extraHTTPHeaders: ({}, provide) => provide(createClientAddressHeader()),
  owner: async ({}, provide) => provide(await createUser()),
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async options => {
      const context = await browser.newContext({
        extraHTTPHeaders: createClientAddressHeader(),
        ...options,
      })
      contexts.push(context)
      return context.newPage()
    })
    await Promise.all(contexts.map(context => context.close()))
  },
})

export { expect } from '@playwright/test'

/** Opens the app with `user` signed in. */
export async function openApp(page: Page, { token, userId }: TestUser) {
  // Any small file of the preview gives access to its origin's storage.
  await page.goto(`${PREVIEW_URL}/metadata.json`)
  await page.evaluate(
    json => localStorage.setItem('session-v1', json),
    JSON.stringify({ token, userId })
  )
  await page.goto(PREVIEW_URL)
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click()
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text)
}

/** Ignores the screens that are mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
}

export async function pickDate(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}:` }).click()
  await page.getByLabel('Date picker').fill(value)
  await pressButton(page, 'Done')
}

export async function chooseLibraryPhotos(page: Page, paths: string[]) {
  const fileChooser = page.waitForEvent('filechooser')
  await pressButton(page, 'Choose from library')
  await (await fileChooser).setFiles(paths)
}
