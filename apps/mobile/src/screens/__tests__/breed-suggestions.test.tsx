import { FakeServices } from '@dev/fakes/services'

import { fillField, pressButton, renderApp } from '@/__tests__/render-app'

let services: FakeServices
beforeEach(async () => {
  services = new FakeServices()
  await renderApp(services)
  await pressButton('Add pet')
  await fillField('Name', 'Biscuit')
  await fillField('Breed', 'Lab')
})

test('a chosen suggestion is saved', async () => {
  await pressButton('Labradoodle')
  await pressButton('Save')

  expect([...services.http.tables.pets.values()]).toMatchObject([{ breed: 'Labradoodle' }])
})

test('free text is saved as typed', async () => {
  await pressButton('Save')

  expect([...services.http.tables.pets.values()]).toMatchObject([{ breed: 'Lab' }])
})
