import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect, useRef, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { useServices } from '@/providers/ServicesProvider'

/** Feeds the device's network and foreground state to TanStack Query, which the app reads. */
export function useConnectivitySync(): void {
  const { network } = useServices()
  useEffect(() => network.subscribe(isOnline => onlineManager.setOnline(isOnline)), [network])
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is 'inactive' under a permission prompt or Control Centre, and keeps running.
      if (state !== 'inactive') focusManager.setFocused(state === 'active')
    })
    return () => subscription.remove()
  }, [])
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener)
}

function subscribeToFocusState(listener: () => void): () => void {
  return focusManager.subscribe(listener)
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline())
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused())
}

/** Calls `onResume` when the device reconnects and when the app returns to the foreground. */
export function useOnResume(onResume: () => void): void {
  const onResumeRef = useRef(onResume)
  useEffect(() => {
    onResumeRef.current = onResume
  })
  useEffect(() => onlineManager.subscribe(isOnline => isOnline && onResumeRef.current()), [])
  useEffect(() => focusManager.subscribe(isFocused => isFocused && onResumeRef.current()), [])
}
