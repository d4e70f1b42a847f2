import { outboxText } from '@/i18n/outbox'

import type { OutboxEntry } from './types'

interface OutboxSummary {
  status: 'offline' | 'retrying' | 'rejected'
  message: string
}

/** Returns null while changes are being sent normally, so that a save does not flash the banner. */
export function summarizeOutbox(entries: OutboxEntry[], isOnline: boolean): OutboxSummary | null {
  const { banner } = outboxText
  const rejectedCount = entries.filter(entry => entry.rejection).length
  if (rejectedCount > 0) return { status: 'rejected', message: banner.rejected(rejectedCount) }
  if (isOnline) {
    const hasFailure = entries.some(entry => entry.failure)
    return hasFailure ? { status: 'retrying', message: banner.retrying(entries.length) } : null
  }
  if (entries.length === 0) return { status: 'offline', message: banner.offline }
  const hasOnlyUploads = entries.every(({ operation }) => operation.type === 'uploadPhoto')
  const formatMessage = hasOnlyUploads ? banner.offlinePhotos : banner.offlineChanges
  return { status: 'offline', message: formatMessage(entries.length) }
}
