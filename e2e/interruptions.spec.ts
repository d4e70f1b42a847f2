import { randomUUID } from 'node:crypto'

import { expect, fillField, openApp, pressButton, test } from './support/fixtures'
import { createLostReport } from './support/lost-reports'
import {
  contactOwner,
  openInbox,
  sendOwnerReply,
  sendWebMessage,
  submitWebMessage,
} from './support/messages'
import { createPet } from './support/pets'

test('a web sighting of a pet found meanwhile keeps its text', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await page.goto((await createLostReport(owner, pet.id)).url)
  await owner.api.POST('/pets/{pet_id}/found', { params: { path: { pet_id: pet.id } } })

  await submitWebMessage(page, 'Under a van')

  await expect(page.getByRole('alert')).toHaveText('This tag is no longer active')
  await expect(page.getByLabel('Message')).toHaveValue('Under a van')
})

test('a conversation continues after the code is regenerated', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await page.goto(pet.tag.url)
  await sendWebMessage(page, 'Found near the park')
  const params = { path: { pet_id: pet.id } }
  await owner.api.POST('/pets/{pet_id}/tags', { params, body: { id: randomUUID() } })

  await sendWebMessage(page, 'By the bandstand')
  await sendOwnerReply(owner, 'On my way')

  await expect(page.getByRole('article').last()).toContainText('On my way')
})

test('an open conversation page is cleared when the pet is deleted', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await page.goto(pet.tag.url)
  await sendWebMessage(page, 'Found near the park')

  await owner.api.DELETE('/pets/{pet_id}', { params: { path: { pet_id: pet.id } } })

  await expect(page.getByRole('article')).toBeHidden()
})

test('a double tap on Send stores one reply', async ({ page, owner }) => {
  const { threadToken } = await contactOwner((await createPet(owner)).tag.code)
  await openInbox(page, owner)
  await page.getByRole('button', { name: 'Found near the park' }).click()
  await fillField(page, 'Write a reply', 'On my way')

  await page.getByRole('button', { name: 'Send', exact: true }).dblclick()

  await page.getByText('Sent as Biscuit').waitFor()
  const params = { path: { thread_token: threadToken } }
  const { data: thread } = await owner.api.GET('/finder-threads/{thread_token}', { params })
  expect(thread!.messages).toHaveLength(2)
})

test('a report edited after a lost response has the new text', async ({ page, owner }) => {
  await createPet(owner)
  await page.context().grantPermissions(['geolocation'])
  await page.context().setGeolocation({ latitude: 53.9921, longitude: -1.5418 })
  await openApp(page, owner)
  await page.getByRole('button', { name: 'Biscuit' }).click()
  await pressButton(page, 'Mark as lost')
  await page.route('**/pets', route => route.abort())
  await page.route('**/lost-reports', route => route.fetch().then(() => route.abort()), {
    times: 1,
  })
  await pressButton(page, 'Confirm and alert neighbours')
  await page.getByRole('alert').filter({ hasText: 'Offline — try again' }).waitFor()

  await fillField(page, 'What should people know?', 'Red collar')
  await pressButton(page, 'Confirm and alert neighbours')

  await page.getByText('Biscuit is now on Lost Nearby').waitFor()
  const { data: pets } = await owner.api.GET('/pets')
  expect(pets!.items).toMatchObject([{ lostReport: { description: 'Red collar' } }])
})
