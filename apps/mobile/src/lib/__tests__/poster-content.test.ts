import { buildLostReport } from '@dev/fakes/api/lost-reports'
import { buildPet } from '@dev/fakes/api/pets'

import { PUBLIC_FIELDS } from '../pets/public-fields'
import { buildPosterContent } from '../poster-content'

const pet = buildPet({
  breed: 'Beagle',
  colour: 'Tan',
  sex: 'male',
  ageEstimateMonths: 27,
  ageEstimatedOn: new Date().toISOString().slice(0, 10),
  medicalAlertPublic: 'Diabetic',
  publicFields: PUBLIC_FIELDS,
})
const report = buildLostReport({ description: 'Shy' })

test('public fields appear', () => {
  expect(buildPosterContent(pet, report)).toMatchObject({
    details: 'Beagle · Tan · Male · 2 y 3 m',
    description: 'Shy',
    medicalAlert: 'Diabetic',
  })
})

test('private fields are omitted', () => {
  expect(buildPosterContent({ ...pet, publicFields: [] }, report)).toMatchObject({
    details: '',
    description: null,
    medicalAlert: null,
  })
})

test('the tag code is omitted', () => {
  expect(JSON.stringify(buildPosterContent(pet, report))).not.toContain(pet.tag.code)
})

test('a cancelled report shows no area', () => {
  expect(buildPosterContent(pet, { ...report, status: 'cancelled' }).area).toBeNull()
})

test.each([
  ['Ferret', { headline: 'LOST FERRET', details: '' }],
  ['African pygmy hedgehog', { headline: 'LOST PET', details: 'African pygmy hedgehog' }],
  [null, { headline: 'LOST PET', details: '' }],
])('the other species %s gives %o', (speciesOther, expected) => {
  const otherPet = buildPet({ species: 'other', speciesOther })

  expect(buildPosterContent(otherPet, report)).toMatchObject(expected)
})

test.each([
  ['Shy\r\n\r\nRed collar', 'Shy\nRed collar'],
  ['a\nb\nc\nd\ne\nf', 'a · b · c · d · e · f'],
])('the description %j is set as %j', (description, expected) => {
  expect(buildPosterContent(pet, { ...report, description }).description).toBe(expected)
})
