import type { Schemas } from '@/lib/api/types'

import type { Operation } from '../operations'

const editedAt = '2026-01-01T00:00:00.000Z'

/** The state that the server must reach. */
export interface PetModel {
  id: string
  name: string
  clinicName: string | null
  photos: { id: string; caption: string | null }[]
  records: { id: string; notes: string | null; attachmentPhotoId: string | null }[]
}

interface ChangeInput {
  pets: PetModel[]
  pet: PetModel
  petId: string
  photo?: PetModel['photos'][number]
  record?: PetModel['records'][number]
  /** Unique in the scenario, and used for new ids and text. */
  value: string
}

/** Changes the model, and returns the operations that ask the server for the same. */
type Change = (input: ChangeInput) => Operation[]

export function buildPetModel(id: string, name: string): PetModel {
  return { id, name, clinicName: null, photos: [], records: [] }
}

function createPet({ pets, value }: Pick<ChangeInput, 'pets' | 'value'>): Operation[] {
  pets.push(buildPetModel(value, value))
  const body = { id: value, name: value, species: 'dog' } as Required<Schemas['PetCreateRequest']>
  return [{ type: 'createPet', petId: value, body }]
}

const renamePet: Change = ({ pet, petId, value }) => {
  pet.name = value
  return [{ type: 'updatePet', petId, body: { name: value, editedAt } }]
}

const deletePet: Change = ({ pets, pet, petId }) => {
  pets.splice(pets.indexOf(pet), 1)
  return [{ type: 'deletePet', petId, petName: pet.name }]
}

const uploadPhoto: Change = ({ pet, petId, value }) => {
  pet.photos.push({ id: value, caption: null })
  return [{ type: 'uploadPhoto', petId, photoId: value, photoType: 'gallery' }]
}

const editCaption: Change = input => {
  const { petId, photo, value } = input
  if (!photo) return uploadPhoto(input)
  photo.caption = value
  return [{ type: 'updatePhoto', petId, photoId: photo.id, body: { caption: value, editedAt } }]
}

const deletePhoto: Change = input => {
  const { pet, petId, photo } = input
  if (!photo) return uploadPhoto(input)
  pet.photos.splice(pet.photos.indexOf(photo), 1)
  return [{ type: 'deletePhoto', petId, photoId: photo.id }]
}

const reversePhotos: Change = ({ pet, petId }) => {
  const photoIds = pet.photos.reverse().map(({ id }) => id)
  return [{ type: 'reorderPhotos', petId, body: { photoIds, editedAt } }]
}

const editClinic: Change = ({ pet, petId, value }) => {
  pet.clinicName = value
  return [{ type: 'updateVetInfo', petId, body: { clinicName: value, editedAt } }]
}

const createRecord: Change = ({ pet, petId, value }) => {
  pet.records.push({ id: value, notes: null, attachmentPhotoId: null })
  const fields = { id: value, title: value, date: '2026-01-01', nextDue: null, notes: null }
  return [
    { type: 'createVetRecord', petId, body: { ...fields, type: 'visit' }, createdAt: editedAt },
  ]
}

const editRecord: Change = input => {
  const { petId, record, value } = input
  if (!record) return createRecord(input)
  record.notes = value
  const body = { notes: value, editedAt }
  return [{ type: 'updateVetRecord', petId, recordId: record.id, title: record.id, body }]
}

const attachPhoto: Change = input => {
  const { petId, record, value } = input
  if (!record) return createRecord(input)
  record.attachmentPhotoId = value
  const body = { attachmentPhotoId: value, editedAt }
  return [
    { type: 'uploadPhoto', petId, photoId: value, photoType: 'vet_attachment' },
    { type: 'updateVetRecord', petId, recordId: record.id, title: record.id, body },
  ]
}

const deleteRecord: Change = input => {
  const { pet, petId, record } = input
  if (!record) return createRecord(input)
  pet.records.splice(pet.records.indexOf(record), 1)
  return [{ type: 'deleteVetRecord', petId, recordId: record.id, title: record.id }]
}

export const CHANGES = {
  createPet,
  renamePet,
  deletePet,
  uploadPhoto,
  editCaption,
  deletePhoto,
  reversePhotos,
  editClinic,
  createRecord,
  editRecord,
  attachPhoto,
  deleteRecord,
}

export type ChangeName = keyof typeof CHANGES

export function applyChange(
  pets: PetModel[],
  {
    changeName,
    petIndex,
    rowIndex,
  }: { changeName: ChangeName; petIndex: number; rowIndex: number },
  value: string
) {
  const pet = pets[petIndex % pets.length]
  if (!pet) return createPet({ pets, value })
  const photo = pet.photos[rowIndex % pet.photos.length]
  const record = pet.records[rowIndex % pet.records.length]
  return CHANGES[changeName]({ pets, pet, petId: pet.id, photo, record, value })
}
