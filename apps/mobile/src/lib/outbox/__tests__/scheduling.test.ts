import { ApiError, NetworkError } from '@/lib/api/errors'

import { buildFailure, isRejection, selectNextEntry } from '../scheduling'
import type { OutboxEntry } from '../types'

function buildEdit(petId: string, coverPhotoId?: string): OutboxEntry {
  return {
    sequence: 0,
    operation: { type: 'updatePet', petId, body: { editedAt: '', coverPhotoId } },
  }
}

function buildUpload(photoId: string): OutboxEntry {
  return {
    sequence: 0,
    operation: { type: 'uploadPhoto', petId: 'pet-1', photoId, photoType: 'gallery' },
  }
}

test('an edit goes ahead of an earlier upload', () => {
  const edit = buildEdit('pet-1')

  expect(selectNextEntry([buildUpload('photo-1'), edit], 0)).toBe(edit)
})

test('the upload that an edit names goes first', () => {
  const upload = buildUpload('photo-2')

  expect(selectNextEntry([buildUpload('photo-1'), upload, buildEdit('pet-1', 'photo-2')], 0)).toBe(
    upload
  )
})

test('an entry in backoff blocks only its own pet', () => {
  const failedEdit = buildEdit('pet-1')
  failedEdit.failure = buildFailure(failedEdit, new NetworkError(), 0)
  const otherPetEdit = buildEdit('pet-2')

  expect(selectNextEntry([failedEdit, buildEdit('pet-1'), otherPetEdit], 0)).toBe(otherPetEdit)
})

test.each([
  [0, 1000],
  [3, 8000],
  [20, 60_000],
])('the backoff after %d earlier failures is %d ms', (attemptCount, expectedMs) => {
  const entry: OutboxEntry = {
    ...buildEdit('pet-1'),
    failure: { cause: 'server', attemptCount, retryAt: 0 },
  }

  expect(buildFailure(entry, new NetworkError(), 0)?.retryAt).toBe(expectedMs)
})

test.each([
  [401, false],
  [404, true],
  [408, false],
  [422, true],
  [429, false],
  [500, false],
])('isRejection for status %d is %s', (status, expected) => {
  expect(isRejection(new ApiError(status, { code: 'error', message: '' }))).toBe(expected)
})
