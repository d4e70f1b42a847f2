import type { Schemas } from '@/lib/api/types'

export type PublicField = Schemas['PublicField']

export const DEFAULT_PUBLIC_FIELDS: PublicField[] = [
  'breed',
  'temperament',
  'colour',
  'lostDescription',
]
export const PUBLIC_FIELDS: PublicField[] = [...DEFAULT_PUBLIC_FIELDS, 'age', 'sex', 'medicalAlert']
