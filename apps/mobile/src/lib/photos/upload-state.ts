import type { OutboxEntry } from '@/lib/outbox/types'

export function getUploadState({
  rejection,
  failure,
}: OutboxEntry): 'pending' | 'failed' | 'rejected' {
  if (rejection) return 'rejected'
  return failure?.cause === 'server' ? 'failed' : 'pending'
}
