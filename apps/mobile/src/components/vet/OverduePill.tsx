import type { ReactNode } from 'react'

import { Pill } from '@/components/ui'
import { vetText } from '@/i18n/vet'
import type { RecordWithStatus } from '@/lib/vet/due-status'

import { RECORD_ICONS } from './record-icons'

// A longer title would wrap the pill on a small phone.
const MAX_TITLE_LENGTH = 24

/** Names a single overdue record, or counts several. */
export function OverduePill({ overdueRecords }: { overdueRecords: RecordWithStatus[] }): ReactNode {
  const record = overdueRecords[0]?.record
  if (!record) return null
  const label =
    overdueRecords.length === 1 && record.title.length <= MAX_TITLE_LENGTH
      ? vetText.overdueRecord(record.title)
      : vetText.overdueRecords(overdueRecords.length)
  return <Pill tone="error" icon={RECORD_ICONS[record.type]} label={label} />
}
