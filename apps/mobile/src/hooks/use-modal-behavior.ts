import { useEffect, useLayoutEffect, useRef } from 'react'
import { BackHandler, Keyboard } from 'react-native'
import { create } from 'zustand'

import { hideToast } from '@/store/toast-store'

const useOpenModalCount = create(() => 0)

/** Android has no modal flag for screen readers, so the screens behind a modal hide themselves. */
export function useIsModalOpen(): boolean {
  return useOpenModalCount(count => count > 0)
}

/** For a sheet or dialog: hides the keyboard and any toast, and handles Android's back button. */
export function useModalBehavior(onClose: () => void, { isVisible = true } = {}): void {
  const onCloseRef = useRef(onClose)
  useEffect(() => {
    onCloseRef.current = onClose
  })

  useLayoutEffect(() => {
    if (!isVisible) return
    Keyboard.dismiss()
    hideToast()
    useOpenModalCount.setState(count => count + 1)
    return () => useOpenModalCount.setState(count => count - 1)
  }, [isVisible])

  // The newest subscriber handles the press, so a covered modal must not resubscribe on a render.
  useEffect(() => {
    if (!isVisible) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current()
      return true
    })
    return () => subscription.remove()
  }, [isVisible])
}
