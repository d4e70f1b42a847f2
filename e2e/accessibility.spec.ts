import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { SERVER_URL } from './support/environment'
import { expect, fillField, pressButton, test } from './support/fixtures'
import { createLostReport } from './support/lost-reports'
import { readEmailedCode } from './support/mailbox'
import { sendOwnerReply, sendWebMessage, submitWebMessage } from './support/messages'
import { createPet, createPetWithCover } from './support/pets'

/** Runs axe on the page's current state in both colour schemes. */
async function expectNoViolations(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme })
    const { violations } = await new AxeBuilder({ page }).analyze()
    const summaries = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => ({ id, html })))
    expect.soft(summaries, `colorScheme=${colorScheme}`).toEqual([])
  }
}

for (const path of ['/', '/find?code=7K3MQ', '/privacy', '/terms', '/t/0000000000', '/missing']) {
  test(`the page at ${path} is accessible`, async ({ page }) => {
    await page.goto(SERVER_URL + path)

    await expectNoViolations(page)
  })
}

test('the profile of a pet without a photo is accessible', async ({ page, owner }) => {
  await page.goto((await createPet(owner)).tag.url)

  await expectNoViolations(page)
})

test('the profile of a lost pet with a field error is accessible', async ({ page, owner }) => {
  const pet = await createPetWithCover(owner, {
    temperamentTags: ['Friendly'],
    medicalAlertPublic: 'Diabetic',
    publicFields: ['temperament', 'medicalAlert', 'lostDescription'],
  })
  await createLostReport(owner, pet.id, { description: 'Slipped out of the back door.' })
  await page.goto(pet.tag.url)
  await sendWebMessage(page, 'Found near the park')
  await page.goto(pet.tag.url)

  await page.getByText('Seen earlier or elsewhere?').click()
  await pressButton(page, 'I saw Biscuit')
  await fillField(page, 'Phone or email', 'call me')
  await pressButton(page, 'Send to owner')
  await page.getByRole('alert').waitFor()

  await expectNoViolations(page)
})

test('each state of a conversation is accessible', async ({ page, owner }) => {
  await page.goto((await createPetWithCover(owner)).tag.url)
  await sendWebMessage(page, 'Found near the park')
  await expectNoViolations(page)

  await sendOwnerReply(owner, 'On my way')
  for (const text of ['By the bandstand', 'I can wait', 'example.com/map'])
    await sendWebMessage(page, text)
  await page.route('**/conversations/*', route => route.abort())
  await submitWebMessage(page, 'Are you there?')
  await page.getByRole('alert').waitFor()
  await page.getByText('Report abuse').click()
  await expectNoViolations(page)

  await page.unrouteAll()
  await pressButton(page, 'Report and close')
  await page.getByText('This conversation is closed').waitFor()
  await expectNoViolations(page)
})

test('the error page with an unsent message is accessible', async ({ page, owner }) => {
  const pet = await createPet(owner)
  await page.goto(pet.tag.url)
  await fillField(page, 'Message', 'Found near the park')
  await owner.api.DELETE('/pets/{pet_id}', { params: { path: { pet_id: pet.id } } })

  // axe needs JavaScript, so this submits as a browser without it would.
  await page.locator('form').evaluate((form: HTMLFormElement) => form.submit())
  await page.getByText('Your message wasn’t sent').waitFor()

  await expectNoViolations(page)
})

test('each state of a profile report is accessible', async ({ page, owner }) => {
  await page.goto(`${SERVER_URL}/report/${(await createPet(owner)).tag.code}`)
  await page.getByLabel('Something else').check()
  await page.getByRole('textbox').fill('x'.repeat(2000))
  await pressButton(page, 'Send report')
  await page.getByRole('alert').waitFor()
  await expectNoViolations(page)

  await page.getByRole('textbox').clear()
  await pressButton(page, 'Send report')
  await page.getByText('We have your report').waitFor()
  await expectNoViolations(page)
})

test('each state of account deletion is accessible', async ({ page, owner }) => {
  await page.goto(`${SERVER_URL}/delete-account`)
  await fillField(page, 'Email', 'morgan@example')
  await pressButton(page, 'Send code')
  await page.getByRole('alert').waitFor()
  await expectNoViolations(page)

  await fillField(page, 'Email', owner.email)
  await pressButton(page, 'Send code')
  await fillField(page, '6-digit code', '1')
  await pressButton(page, 'Delete my account')
  await page.getByRole('alert').waitFor()
  await expectNoViolations(page)

  await fillField(page, '6-digit code', await readEmailedCode(owner.email))
  await pressButton(page, 'Delete my account')
  await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor()
  await expectNoViolations(page)
})
