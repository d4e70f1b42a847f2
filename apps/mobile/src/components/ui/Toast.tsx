import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useEffect, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAnnouncement } from '@/hooks/use-announcement'
import { useServices } from '@/providers/ServicesProvider'
import { hideToast, useToastStore } from '@/store/toast-store'
import { durations, layout, radii, spacing, useAppTheme } from '@/theme'

import { Notice } from './Notice'

const VISIBLE_DURATIONS_MS = { success: 3000, warning: 6000, error: 6000 }
// Clears the tab bar and a bottom bar.
const BOTTOM_OFFSET = 88

/** Shows the toast that `showToast` asks for. */
export function Toast(): ReactNode {
  const { toast } = useToastStore()
  const { haptics } = useServices()
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()

  useAnnouncement(toast?.message)
  useEffect(() => {
    if (!toast) return
    haptics.playEffect(toast.tone === 'error' ? 'error' : 'success')
    const timeoutId = setTimeout(hideToast, VISIBLE_DURATIONS_MS[toast.tone])
    return () => clearTimeout(timeoutId)
  }, [haptics, toast])

  if (!toast) return null
  return (
    <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        entering={FadeInDown.duration(durations.normal)}
        style={[layout.column, styles.toast, { borderColor: colors[toast.tone] }]}
      >
        <Notice
          role="alert"
          icon={toast.tone === 'success' ? CircleCheck : CircleAlert}
          {...toast}
        />
      </Animated.View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    borderWidth: 1,
    borderRadius: radii.control + 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
})
