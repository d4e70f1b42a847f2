import { useRef } from 'react'

import { generateId } from '@/lib/ids'

/**
 * Returns a function that keeps one id for as long as `content` stays equal. A failed request may
 * have reached the server, so its retry needs the same id, and an edited request a new one.
 */
export function useIdempotencyKey(): (content: object) => string {
  const lastRequest = useRef<{ id: string; json: string }>(null)
  return content => {
    const json = JSON.stringify(content)
    if (lastRequest.current?.json !== json) lastRequest.current = { id: generateId(), json }
    return lastRequest.current.id
  }
}
