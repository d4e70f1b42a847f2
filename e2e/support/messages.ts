import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import type { Schemas } from '@/lib/api/types'

import { fillField, openApp, pressButton } from './fixtures'
import { createApi, type TestUser } from './users'

/** Starts a thread as a new anonymous finder, or as the user of `api`. */
export async function contactOwner(
  code: string,
  fields: Partial<Schemas['MessageCreateRequest']> = {},
  api = createApi()
) {
  const params = { path: { code }, header: { 'x-finder-token': randomUUID() } }
  const body = { id: randomUUID(), body: 'Found near the park', ...fields }
  return (await api.POST('/public/{code}/messages', { params, body })).data!
}

/** Replies in the newest thread of `owner`. */
export async function sendOwnerReply({ api }: TestUser, text: string) {
  const params = { path: { thread_id: (await api.GET('/inbox')).data!.items[0]!.id } }
  await api.POST('/threads/{thread_id}/messages', {
    params,
    body: { id: randomUUID(), body: text },
  })
}

/** Submits the form of the public page or the conversation page. */
export async function submitWebMessage(page: Page, text: string) {
  await fillField(page, 'Message', text)
  await page.getByRole('button', { name: /^Send/ }).click()
}

export async function sendWebMessage(page: Page, text: string) {
  await submitWebMessage(page, text)
  await page.getByRole('article').filter({ hasText: text }).waitFor()
}

export async function openInbox(page: Page, user: TestUser) {
  await openApp(page, user)
  await page.getByRole('tab', { name: 'Inbox' }).click()
}

export async function openReportDialog(page: Page) {
  await pressButton(page, 'Conversation options')
  await page.getByRole('button', { name: 'Report abuse' }).click()
}
