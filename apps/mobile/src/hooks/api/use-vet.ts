import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query'
import { useMemo, useState } from 'react'

import { useQueuedOperations } from '@/hooks/use-outbox'
import { useToday } from '@/hooks/use-today'
import type { Pet } from '@/lib/api/types'
import { generateId } from '@/lib/ids'
import type { VetOperation } from '@/lib/outbox/vet-operations'
import { isPetConfirmed } from '@/lib/pets/apply-operations'
import {
  applyRecordOperations,
  applyVetInfoOperations,
  buildEmptyVetInfo,
  isVetOperation,
} from '@/lib/vet/apply-operations'
import { buildClinicOperations, type ClinicFormValues } from '@/lib/vet/clinic-form'
import { addDueStatuses, type RecordWithStatus } from '@/lib/vet/due-status'
import { buildVetInfoQuery, buildVetRecordsQuery } from '@/lib/vet/queries'
import type { RecordFormValues } from '@/lib/vet/record-form'
import { buildCreateOperations, buildEditOperations } from '@/lib/vet/record-operations'
import type { VetInfo, VetRecord } from '@/lib/vet/types'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'

interface VetQueryResult<Data> {
  /** The cached data with the queued changes applied, or undefined if there is neither. */
  data: Data | undefined
  error: Error | null
  refetch: () => Promise<unknown>
}

function useVetOperations(petId: string): VetOperation[] {
  return useQueuedOperations(
    (operation): operation is VetOperation => operation.petId === petId && isVetOperation(operation)
  )
}

export function useVetInfo(pet: Pet): VetQueryResult<VetInfo> {
  const { api } = useSession()
  const operations = useVetOperations(pet.id)
  const enabled = isPetConfirmed(pet)
  const { data, error, refetch } = useQuery({ ...buildVetInfoQuery(api, pet.id), enabled })
  const isUnknown = enabled && !data && !operations.some(({ type }) => type === 'updateVetInfo')
  const vetInfo = applyVetInfoOperations(data ?? buildEmptyVetInfo(pet.id), operations)
  return { data: isUnknown ? undefined : vetInfo, error, refetch }
}

/** The records are sorted newest first. */
export function useVetRecords(pet: Pet): VetQueryResult<RecordWithStatus[]> {
  const { api } = useSession()
  const operations = useVetOperations(pet.id)
  const today = useToday()
  const enabled = isPetConfirmed(pet)
  const { data, error, refetch } = useQuery({ ...buildVetRecordsQuery(api, pet.id), enabled })
  const records = useMemo(
    () => addDueStatuses(applyRecordOperations(data ?? [], operations), today),
    [data, operations, today]
  )
  const isUnknown = enabled && !data && records.length === 0
  return { data: isUnknown ? undefined : records, error, refetch }
}

export function useSaveClinic(vetInfo: VetInfo): UseMutationResult<void, Error, ClinicFormValues> {
  const { outbox } = useSession()
  return useMutation({
    mutationFn: values => outbox.enqueueOperations(buildClinicOperations(vetInfo, values)),
  })
}

/** Queues the form's changes to `record`, or a new record. */
export function useSaveVetRecord(
  petId: string,
  record: VetRecord | undefined
): UseMutationResult<void, Error, RecordFormValues> {
  const { photoFiles } = useServices()
  const { outbox, userId } = useSession()
  const [newRecordId] = useState(generateId)
  return useMutation({
    mutationFn: async values => {
      const { attachment } = values
      if (attachment?.pickedPhoto)
        await photoFiles.storePhoto(userId, attachment.photoId, attachment.pickedPhoto)
      await outbox.enqueueOperations(
        record
          ? buildEditOperations(record, values)
          : buildCreateOperations(petId, newRecordId, values)
      )
    },
  })
}

export function useDeleteVetRecord(): UseMutationResult<void, Error, VetRecord> {
  const { outbox } = useSession()
  return useMutation({
    mutationFn: ({ petId, id: recordId, title }) =>
      outbox.enqueueOperations([{ type: 'deleteVetRecord', petId, recordId, title }]),
  })
}
