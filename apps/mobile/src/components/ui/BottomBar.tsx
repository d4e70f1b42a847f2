import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing, useAppTheme } from '@/theme'

export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md
  return (
    <View
      style={[
        styles.bar,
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
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
})
