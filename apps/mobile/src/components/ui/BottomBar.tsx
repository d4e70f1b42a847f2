import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MAX_CONTENT_WIDTH, spacing, useAppTheme } from '@/theme'

export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md
  // On a tablet, the bar's surface extends past the content column to the window's edges.
  const gutterWidth = Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2
  return (
    <View
      style={[
        styles.bar,
        { marginHorizontal: -gutterWidth, paddingHorizontal: gutterWidth + spacing.lg },
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
})
