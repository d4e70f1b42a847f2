import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native'

import { spacing } from '@/theme'

/** One row of chips that scrolls sideways, through its parent's screen padding. */
export function ChipScroller(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
})
