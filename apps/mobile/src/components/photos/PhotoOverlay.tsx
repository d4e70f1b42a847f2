import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton, ScreenModal, Text } from '@/components/ui'
import { commonText } from '@/i18n/common'
import { photoText } from '@/i18n/photos'
import { durations, fixedColors, layout, spacing, TOUCH_TARGET_SIZE } from '@/theme'

interface PhotoOverlayProps {
  title?: string
  /** Hides the overlay from screen readers while a sheet is open above it. */
  isCovered?: boolean
  onClose: () => void
  children: ReactNode
}

/** A black modal over the whole window. Open for as long as it is mounted. */
export function PhotoOverlay({
  title,
  isCovered = false,
  onClose,
  children,
}: PhotoOverlayProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets()
  const isFocused = useIsFocused()

  return (
    <ScreenModal onClose={onClose}>
      {isFocused && <StatusBar style="light" />}
      <Animated.View
        role="dialog"
        aria-modal
        aria-hidden={isCovered}
        aria-label={photoText.viewer}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(durations.fast)}
        style={[
          StyleSheet.absoluteFill,
          styles.overlay,
          { paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <View style={[layout.row, styles.header]}>
          <IconButton icon={X} label={commonText.close} variant="onPhoto" onPress={onClose} />
          <Text variant="subtitle" color="onPhoto" align="center" style={styles.title}>
            {title}
          </Text>
        </View>
        {children}
      </Animated.View>
    </ScreenModal>
  )
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: fixedColors.black },
  header: { padding: spacing.sm },
  title: { flex: 1, marginRight: TOUCH_TARGET_SIZE + spacing.md },
})
