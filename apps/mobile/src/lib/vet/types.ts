import type { Schemas } from '@/lib/api/types'

export type VetInfo = Schemas['VetInfoResponse']
export type VetRecord = Schemas['VetRecordResponse']

export const VET_RECORD_TYPES = [
  'vaccination',
  'visit',
  'medication',
  'allergy',
  'condition',
] as const satisfies VetRecord['type'][]
