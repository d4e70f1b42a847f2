import { useEffect, useLayoutEffect } from 'react'
import { BackHandler, Keyboard } from 'react-native'
import { create } from 'zustand'

const useOpenModalCount = create(() => 0)

/** Android has no modal flag for screen readers, so the screens behind a modal hide themselves. */
export function useIsModalOpen(): boolean {
  return useOpenModalCount(count => count > 0)
}

/** For a mounted sheet or dialog: closes the keyboard, and handles Android's back button. */
export function useModalBehavior(onClose: () => void): void {
  useLayoutEffect(() => {
    Keyboard.dismiss()
    useOpenModalCount.setState(count => count + 1)
    return () => useOpenModalCount.setState(count => count - 1)
  }, [])

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])
}
