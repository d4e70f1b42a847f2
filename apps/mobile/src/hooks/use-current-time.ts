import { useEffect, useState } from 'react'

import { useOnResume } from './use-connectivity'

const UPDATE_INTERVAL_MS = 30_000

/** Keeps text such as "3 minutes ago" current while it stays on screen. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date())
  useOnResume(() => setNow(new Date()))
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [])
  return now
}
