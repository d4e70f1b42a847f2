import type { ReactNode } from 'react'

import { Pill } from '@/components/ui'
import { vetText } from '@/i18n/vet'
import type { RecordWithStatus } from '@/lib/vet/due-status'

import { RECORD_ICONS } from './record-icons'

/** Names a single overdue record, or counts several. */
export function OverduePill({ overdueRecords }: { overdueRecords: RecordWithStatus[] }): ReactNode {
  const record = overdueRecords[0]?.record
  if (!record) return null
  const label =
    overdueRecords.length === 1
      ? vetText.overdueRecord(record.title)
      : vetText.overdueRecords(overdueRecords.length)
  return <Pill tone="error" icon={RECORD_ICONS[record.type]} label={label} />
}
