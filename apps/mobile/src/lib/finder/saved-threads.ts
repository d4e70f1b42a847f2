import type { FinderThread } from '@/lib/messaging/threads'
import type { Storage } from '@/services/storage'

const KEY_PREFIX = 'saved-thread-v1:'

/** A thread that began without an account, which therefore no Inbox lists. */
export interface SavedThread extends Pick<FinderThread, 'threadToken' | 'petName' | 'species'> {
  savedAt: string
}

/** Returns the newest thread first. */
export async function listSavedThreads(storage: Storage): Promise<SavedThread[]> {
  const entries = await storage.listEntries(KEY_PREFIX)
  return entries
    .map(([, json]) => JSON.parse(json) as SavedThread)
    .sort((first, second) => second.savedAt.localeCompare(first.savedAt))
}

export function saveThread(storage: Storage, thread: SavedThread): Promise<void> {
  return storage.setEntries([[KEY_PREFIX + thread.threadToken, JSON.stringify(thread)]])
}

export function removeSavedThread(storage: Storage, threadToken: string): Promise<void> {
  return storage.removeEntries([KEY_PREFIX + threadToken])
}
