import type { OutboxEntry } from './types'

// Every mounted image looks up its upload, so each version of the list is indexed once.
const indexByEntries = new WeakMap<OutboxEntry[], Map<string, OutboxEntry>>()

export function findUploadEntry(entries: OutboxEntry[], photoId: string): OutboxEntry | undefined {
  let index = indexByEntries.get(entries)
  if (!index) {
    index = new Map()
    for (const entry of entries) {
      if (entry.operation.type === 'uploadPhoto') index.set(entry.operation.photoId, entry)
    }
    indexByEntries.set(entries, index)
  }
  return index.get(photoId)
}
