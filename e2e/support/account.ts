import type { Page } from '@playwright/test'

import { openApp } from './fixtures'
import type { TestUser } from './users'

export async function openAccount(page: Page, user: TestUser) {
  await openApp(page, user)
  await page.getByRole('tab', { name: 'Account' }).click()
}

export async function fetchAccount(user: TestUser) {
  return (await user.api.GET('/account')).data!
}
