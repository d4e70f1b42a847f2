import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { OutboxBanner } from '@/components/outbox/OutboxBanner'
import { Text } from '@/components/ui'
import { layout, spacing } from '@/theme'

/** The large title of a main tab, above the offline banner. `children` are its actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <>
      <View style={[layout.wrap, styles.header]}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      <OutboxBanner />
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flexGrow: 1, paddingVertical: 3 },
})
