import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

import { getToday } from '@/lib/dates'

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener)
}

/** Returns the device's date, and renders again if the app resumes on a later date. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToForeground, getToday)
}
