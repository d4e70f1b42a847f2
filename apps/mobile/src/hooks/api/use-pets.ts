import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import { useQueuedOperations } from '@/hooks/use-outbox'
import { getResponseData } from '@/lib/api/client'
import type { Pet, Schemas } from '@/lib/api/types'
import { queryKeys } from '@/lib/cache/query-keys'
import { generateId } from '@/lib/ids'
import { applyPetOperations, isPetOperation } from '@/lib/pets/apply-operations'
import { buildSaveOperations } from '@/lib/pets/form-operations'
import type { PetFormValues } from '@/lib/pets/form-values'
import { buildPetsQuery } from '@/lib/pets/query'
import { updateRow } from '@/lib/rows'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'

interface PetsResult {
  pets: Pet[] | undefined
  error: Error | null
  refetch: () => Promise<unknown>
}

/** Returns the cached pets with the queued changes applied. */
export function usePets(): PetsResult {
  const { api } = useSession()
  const operations = useQueuedOperations(isPetOperation)
  const { data, error, refetch } = useQuery(buildPetsQuery(api))
  const pets = useMemo(
    () => (data || operations.length > 0 ? applyPetOperations(data ?? [], operations) : undefined),
    [data, operations]
  )
  return { pets, error, refetch }
}

export function usePet(petId: string | undefined): Pet | undefined {
  return usePets().pets?.find(pet => pet.id === petId)
}

interface SaveResult {
  petId: string
  hidesPublicDetails: boolean
}

/** Queues the form's changes to `pet`, or a new pet. */
export function useSavePet(
  pet: Pet | undefined
): UseMutationResult<SaveResult, Error, PetFormValues> {
  const { photoFiles } = useServices()
  const { outbox, userId } = useSession()
  const [petId] = useState(() => pet?.id ?? generateId())
  return useMutation({
    mutationFn: async values => {
      const { cover } = values
      if (cover?.pickedPhoto) await photoFiles.storePhoto(userId, cover.photoId, cover.pickedPhoto)
      const operations = buildSaveOperations(petId, pet, values)
      await outbox.enqueueOperations(operations)
      const hidesPublicDetails = operations.some(
        operation => operation.type === 'updatePet' && operation.hidesPublicDetails
      )
      return { petId, hidesPublicDetails }
    },
  })
}

export function useDeletePet(): UseMutationResult<void, Error, Pet> {
  const { outbox } = useSession()
  return useMutation({
    mutationFn: pet =>
      outbox.enqueueOperations([{ type: 'deletePet', petId: pet.id, petName: pet.name }]),
  })
}

export function useRegenerateTag(petId: string): UseMutationResult<void, Error, void> {
  const { api, cache } = useSession()
  return useMutation({
    mutationFn: async () => {
      const tag = await getResponseData(
        api.POST('/pets/{pet_id}/tags', {
          params: { path: { pet_id: petId } },
          body: { id: generateId() },
        })
      )
      await cache.updateQuery<Schemas['PetResponse'][]>(queryKeys.pets, (pets = []) =>
        updateRow(pets, petId, pet => ({ ...pet, tag }))
      )
    },
  })
}
