import type { Outbox } from '@/lib/outbox/outbox'
import type { OutboxEntry } from '@/lib/outbox/types'
import { findUploadEntry } from '@/lib/outbox/upload-index'

/** Omits an edit with a failed attempt, which may have attached its photo on the server. */
function listAttachmentIds(entries: OutboxEntry[]): string[] {
  return entries.flatMap(({ operation, failure }) =>
    operation.type === 'updateVetRecord' && !failure ? (operation.body.attachmentPhotoId ?? []) : []
  )
}

/** Discards the entry at `sequence`, and the vet attachments that no record would then use. */
export async function discardWithAttachments(outbox: Outbox, sequence: number): Promise<void> {
  const entry = outbox.store.getState().entries.find(other => other.sequence === sequence)
  if (!entry) return
  const dependentEntries = outbox.listDependentEntries(entry)
  const { petId } = entry.operation

  await outbox.discardEntry(entry)
  for (const photoId of listAttachmentIds([entry, ...dependentEntries])) {
    const upload = findUploadEntry(outbox.store.getState().entries, photoId)
    if (upload && !upload.failure) await outbox.discardEntry(upload)
    else await outbox.enqueueOperations([{ type: 'deletePhoto', petId, photoId }])
  }
}
