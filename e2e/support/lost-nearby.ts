import type { Page } from '@playwright/test'

import { fillField, openApp } from './fixtures'
import type { TestUser } from './users'

/** Refuses the location permission if `position` is null. */
export async function openLostNearby(
  page: Page,
  user: TestUser,
  position: { lat: number; lng: number } | null
) {
  await page.context().grantPermissions(position ? ['geolocation'] : [])
  await page
    .context()
    .setGeolocation(position && { latitude: position.lat, longitude: position.lng })
  await openApp(page, user)
  await page.getByRole('tab', { name: 'Lost Nearby' }).click()
}

export function searchPlace(page: Page, text: string) {
  return fillField(page, 'Address, town or postcode', text)
}
