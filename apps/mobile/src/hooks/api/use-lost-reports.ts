import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useRef, useState } from 'react'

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
  const createAttemptCount = useRef(0)

  async function createReport(fields: ReportFields): Promise<void> {
    createAttemptCount.current += 1
    const params = { path: { pet_id: pet.id } }
    const body = { ...fields, id: reportId }
    const request = api.POST('/pets/{pet_id}/lost-reports', { params, body })
    await cacheLostReport(cache, pet.id, await getResponseData(request))
  }

  async function updateReport(fields: ReportFields): Promise<void> {
    const params = { path: { report_id: reportId } }
    const body = { ...fields, lastSeenAt: fields.lastSeenAt ?? new Date().toISOString() }
    const request = api.PATCH('/lost-reports/{report_id}', { params, body })
    await cacheLostReport(cache, pet.id, await getResponseData(request))
  }

  return useMutation({
    mutationFn: async fields => {
      await waitForReportPrerequisites(outbox, pet.id)
      if (pet.lostReport?.id === reportId) return updateReport(fields)
      await createReport(fields)
      // A failed attempt may have reached the server, which ignores the fields of a replay.
      if (createAttemptCount.current > 1) await updateReport(fields)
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
