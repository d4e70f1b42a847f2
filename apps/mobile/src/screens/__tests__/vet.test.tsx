import { insertPet } from '@dev/fakes/api/pets'
import { insertVetRecord } from '@dev/fakes/api/vet'
import { FakeServices } from '@dev/fakes/services'
import { screen } from '@testing-library/react-native'

import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  triggerEvent,
} from '@/__tests__/render-app'
import { openEditForm, openNewRecordForm, openVetTab } from '@/__tests__/vet-actions'

let services: FakeServices
let petId: string
beforeEach(() => {
  jest.setSystemTime(new Date(2026, 2, 10, 12))
  services = new FakeServices()
  petId = insertPet(services.http.tables).id
})

function listServerRecords() {
  return [...services.http.tables.vetRecords.values()]
}

describe('a pet with no vet data', () => {
  beforeEach(async () => {
    await renderApp(services)
    await openVetTab()
  })

  test('a record needs a title', async () => {
    await openNewRecordForm('  ')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title')
  })

  test('a new record is sent with every field', async () => {
    await openNewRecordForm('Wormer')
    await pressControl('radio', 'Medication')
    await pressButton('+3 months')
    await fillField('Notes', 'With food')
    await pressButton('Save')

    expect(listServerRecords()).toMatchObject([
      {
        type: 'medication',
        title: 'Wormer',
        date: '2026-03-10',
        nextDue: '2026-06-10',
        notes: 'With food',
      },
    ])
  })

  test('leaving an edited form asks first', async () => {
    await openNewRecordForm()
    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('a saved clinic can be called', async () => {
    await pressButton('Add your vet clinic')
    await fillField('Clinic phone', '01632 960123')
    await pressButton('Save')
    await pressButton('Call the clinic')

    expect(services.links.openedUrls).toEqual(['tel:01632960123'])
  })

  test('the clinic’s phone must be a phone number', async () => {
    await pressButton('Add your vet clinic')
    await fillField('Clinic phone', 'ask reception')
    await pressButton('Save')

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter one phone number/)
  })
})

describe('an overdue record', () => {
  beforeEach(async () => {
    const fields = { date: '2025-03-02', nextDue: '2026-03-02', attachmentPhotoId: 'photo' }
    insertVetRecord(services.http.tables, petId, fields)
    await renderApp(services)
  })

  test('is named on the pet’s card', () => {
    expect(screen.getByText('Rabies overdue')).toBeOnTheScreen()
  })

  test('is shown by a tap on its reminder', async () => {
    await triggerEvent(() => services.push.tapNotification({ type: 'vet_reminder', petId }))

    expect(screen.getByText('Overdue by 8 days')).toBeOnTheScreen()
  })

  test('is cleared by its follow-up', async () => {
    await openVetTab()
    await pressButton('Rabies')
    await pressButton('Mark as done')
    await pressButton('Save')

    expect(screen.getByText('Next 10 Mar 2027')).toBeOnTheScreen()
    expect(screen.queryByText(/Overdue/)).toBeNull()
  })

  test('opens its attachment full screen', async () => {
    await openVetTab()
    await pressButton('Rabies')
    await pressButton('Open attached photo')

    expect(screen.getByRole('img', { name: 'Photo' })).toBeOnTheScreen()
  })

  test('is edited by sending only the changed fields', async () => {
    await openVetTab()
    await openEditForm()
    await pressButton('Clear next due')
    await pressButton('Save')

    expect(services.http.listRequests('PATCH /vet-records/{record_id}')[0]?.body).toEqual({
      nextDue: null,
      editedAt: expect.any(String) as string,
    })
  })

  test('loses its attachment on Remove', async () => {
    await openVetTab()
    await openEditForm()
    await pressButton('Remove')
    await pressButton('Save')

    expect(listServerRecords()).toMatchObject([{ attachmentPhotoId: null }])
  })

  test('is deleted after confirmation', async () => {
    await openVetTab()
    await openEditForm()
    await pressButton('Delete record')
    await pressButton('Delete')

    expect(listServerRecords()).toEqual([])
    expect(screen.getByText('No vet records yet')).toBeOnTheScreen()
  })
})

test('records are listed newest first', async () => {
  insertVetRecord(services.http.tables, petId, { title: 'Older record', date: '2024-01-01' })
  insertVetRecord(services.http.tables, petId, { title: 'Newer record', date: '2025-01-01' })
  await renderApp(services)
  await openVetTab()

  expect(screen.getAllByText(/er record/)[0]).toHaveTextContent('Newer record')
})

test('a list of 500 records mounts only the rows near the screen', async () => {
  for (let index = 0; index < 500; index++) insertVetRecord(services.http.tables, petId)
  await renderApp(services)
  await openVetTab()

  expect(screen.getAllByText('Rabies').length).toBeLessThan(30)
})

test('a failed load can be retried', async () => {
  const clearError = services.http.scriptError('GET /pets/{pet_id}/vet-records', 500)
  await renderApp(services)
  await openVetTab()

  clearError()
  await pressButton('Try again')

  expect(screen.getByText('No vet records yet')).toBeOnTheScreen()
})
