import { insertPet } from '@dev/fakes/api/pets'
import { insertPhoto } from '@dev/fakes/api/photos'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import { pressButton, pressControl, renderApp, triggerEvent } from '@/__tests__/render-app'
import type { Schemas } from '@/lib/api/types'

export let services: FakeServices
export let pet: Schemas['PetResponse']
beforeEach(() => {
  services = new FakeServices()
  pet = insertPet(services.http.tables)
})

export function insertPetPhoto(fields: Partial<Schemas['PhotoResponse']> = {}) {
  return insertPhoto(services.http.tables, pet.id, fields)
}

export function insertPetPhotos(count: number) {
  return Array.from({ length: count }, () => insertPetPhoto())
}

export async function openGallery(startApp = renderApp) {
  await startApp(services)
  await pressButton(/Biscuit/)
  await pressControl('tab', 'Gallery')
}

export async function addPhotos() {
  await pressButton('Add photos')
  await pressButton('Choose from library')
}

export function setOnline(isOnline: boolean) {
  return triggerEvent(() => services.network.setOnline(isOnline))
}

export function listTileLabels() {
  return screen
    .queryAllByRole('button', { name: /^Photo \d/ })
    .map(({ props }) => String(props.accessibilityLabel ?? props['aria-label']))
}
