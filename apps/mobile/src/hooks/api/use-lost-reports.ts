import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'

import { getResponseData } from '@/lib/api/client'
import type { Pet, Schemas } from '@/lib/api/types'
import type { PersistedCache } from '@/lib/cache/persisted-cache'
import { queryKeys } from '@/lib/cache/query-keys'
import { generateId } from '@/lib/ids'
import type { ReportFields } from '@/lib/lost-reports/form-values'
import { waitForReportPrerequisites } from '@/lib/lost-reports/prerequisites'
import { cachePet } from '@/lib/outbox/pet-operations'
import { updateRow } from '@/lib/rows'
import { useSession } from '@/providers/SessionProvider'

function cacheLostReport(
  cache: PersistedCache,
  petId: string,
  lostReport: Schemas['LostReportResponse']
): Promise<void> {
  return cache.updateQuery<Schemas['PetResponse'][]>(queryKeys.pets, (pets = []) =>
    updateRow(pets, petId, pet => ({ ...pet, status: 'lost' as const, lostReport }))
  )
}

/** Edits the report that `pet` had on mount, or opens a new one. */
export function useSaveLostReport(pet: Pet): UseMutationResult<void, Error, ReportFields> {
  const { api, cache, outbox } = useSession()
  const [reportId] = useState(() => pet.lostReport?.id ?? generateId())
  return useMutation({
    mutationFn: async fields => {
      await waitForReportPrerequisites(outbox, pet.id)
      const request =
        pet.lostReport?.id === reportId
          ? api.PATCH('/lost-reports/{report_id}', {
              params: { path: { report_id: reportId } },
              body: { ...fields, lastSeenAt: fields.lastSeenAt ?? new Date().toISOString() },
            })
          : api.POST('/pets/{pet_id}/lost-reports', {
              params: { path: { pet_id: pet.id } },
              body: { ...fields, id: reportId },
            })
      await cacheLostReport(cache, pet.id, await getResponseData(request))
    },
  })
}

export function useRenewLostReport(petId: string): UseMutationResult<void, Error, string> {
  const { api, cache } = useSession()
  return useMutation({
    mutationFn: async reportId => {
      const params = { path: { report_id: reportId } }
      const request = api.POST('/lost-reports/{report_id}/renew', { params })
      await cacheLostReport(cache, petId, await getResponseData(request))
    },
  })
}

export function useMarkPetFound(petId: string): UseMutationResult<void, Error, void> {
  const { api, cache } = useSession()
  return useMutation({
    mutationFn: async () => {
      const request = api.POST('/pets/{pet_id}/found', { params: { path: { pet_id: petId } } })
      await cachePet(cache, await getResponseData(request))
    },
  })
}
