import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

import { useModalBehavior } from '@/hooks/use-modal-behavior'
import { useConfirmationStore } from '@/store/confirmation-store'

interface ScreenModalProps {
  onClose: () => void
  children: ReactNode
}

/**
 * Renders `children` above the navigator. While a link or a notification has opened another screen,
 * they are hidden and keep their state.
 */
export function ScreenModal({ onClose, children }: ScreenModalProps): ReactNode {
  const isVisible = useIsFocused()
  const isCovered = useConfirmationStore(({ confirmation }) => confirmation !== null)
  useModalBehavior(onClose, { isVisible })
  return (
    <Portal>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.container, !isVisible && styles.hidden]}
      >
        {children}
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
})
