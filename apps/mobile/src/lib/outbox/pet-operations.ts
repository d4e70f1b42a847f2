import { outboxText } from '@/i18n/outbox'
import { getResponseData } from '@/lib/api/client'
import { ignoreNotFound } from '@/lib/api/errors'
import type { Schemas } from '@/lib/api/types'
import type { PersistedCache } from '@/lib/cache/persisted-cache'
import { queryKeys } from '@/lib/cache/query-keys'
import type { InboxThread } from '@/lib/messaging/threads'
import { removeRow, upsertRow } from '@/lib/rows'

import type { HandlersByType } from './operations'

type ServerPet = Schemas['PetResponse']

export type PetOperation =
  | { type: 'createPet'; petId: string; body: Required<Schemas['PetCreateRequest']> }
  | {
      type: 'updatePet'
      petId: string
      body: Schemas['PetUpdateRequest']
      hidesPublicDetails?: boolean
    }
  | { type: 'deletePet'; petId: string; petName: string }

export function cachePet(cache: PersistedCache, pet: ServerPet): Promise<void> {
  return cache.updateQuery<ServerPet[]>(queryKeys.pets, (pets = []) => upsertRow(pets, pet))
}

export const petHandlers: HandlersByType<PetOperation> = {
  createPet: {
    sendOperation: async ({ body }, { api, cache }) => {
      await cachePet(cache, await getResponseData(api.POST('/pets', { body })))
    },
    describeOperation: ({ body }) => outboxText.createPet(body.name),
    getCreatedId: ({ petId }) => petId,
  },
  updatePet: {
    sendOperation: async ({ petId, body }, { api, cache }) => {
      const request = api.PATCH('/pets/{pet_id}', { params: { path: { pet_id: petId } }, body })
      await cachePet(cache, await getResponseData(request))
    },
    describeOperation: ({ body, hidesPublicDetails }) => {
      if (hidesPublicDetails) return outboxText.hidePetDetails
      return body.coverPhotoId ? outboxText.setCover : outboxText.updatePet
    },
    getRequiredIds: ({ body }) => [body.coverPhotoId],
  },
  deletePet: {
    sendOperation: async ({ petId }, { api, cache }) => {
      await api
        .DELETE('/pets/{pet_id}', { params: { path: { pet_id: petId } } })
        .catch(ignoreNotFound)
      await cache.updateQuery<ServerPet[]>(queryKeys.pets, (pets = []) => removeRow(pets, petId))
      await cache.updateQuery<InboxThread[]>(queryKeys.inbox, threads =>
        threads?.filter(thread => thread.viewerRole === 'finder' || thread.petId !== petId)
      )
      cache.removeQueries(queryKeys.petData(petId))
    },
    describeOperation: ({ petName }) => outboxText.deletePet(petName),
    isDeletion: true,
    // The create stays, because an earlier attempt at it may still reach the server.
    supersedesOperation: ({ petId }, earlierOperation) =>
      earlierOperation.petId === petId && earlierOperation.type !== 'createPet',
  },
}
