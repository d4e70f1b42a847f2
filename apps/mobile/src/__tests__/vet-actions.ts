import { fillField, pressButton, pressControl } from './render-app'

export async function openVetTab() {
  await pressButton('Biscuit')
  await pressControl('tab', 'Vet')
}

export async function openNewRecordForm(title = 'Rabies') {
  await pressButton('Add record')
  await fillField('Title', title)
}

export async function openEditForm(title = 'Rabies') {
  await pressButton(title)
  await pressButton('Edit record')
}

export async function attachPhoto() {
  await pressButton('Attach a photo')
  await pressButton('Take a photo')
}
