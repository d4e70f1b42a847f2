import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FormScrollView, Screen, ScreenHeader, Text } from '@/components/ui'
import { layout, spacing } from '@/theme'

interface AuthLayoutProps {
  title: string
  intro: string
  children: ReactNode
}

export function AuthLayout({ title, intro, children }: AuthLayoutProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <FormScrollView contentStyle={styles.content}>
        <View style={[layout.tightStack, styles.heading]}>
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text color="onSurfaceVariant">{intro}</Text>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  heading: { marginBottom: spacing.sm },
})
