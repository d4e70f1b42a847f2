import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { GradientView, Text } from '@/components/ui'
import { tagText } from '@/i18n/tags'
import type { Schemas } from '@/lib/api/types'
import { formatTagCode } from '@/lib/tag-code'
import { layout, radii, spacing, useAppTheme } from '@/theme'

import { QrCode } from './QrCode'

export function TagCard({
  petName,
  tag,
}: {
  petName: string
  tag: Schemas['QrTagResponse']
}): ReactNode {
  const { colors } = useAppTheme()
  return (
    <GradientView style={[layout.center, layout.tightStack, styles.card]}>
      <View style={[styles.hole, { backgroundColor: colors.background }]} />
      <Text variant="title" color="onBrand" align="center">
        {tagText.callToScan(petName)}
      </Text>
      <View accessible role="img" aria-label={tagText.qrCodeLabel(petName)} style={styles.qrFrame}>
        <QrCode url={tag.url} size={220} />
      </View>
      <View style={layout.center}>
        <Text
          selectable
          variant="title"
          color="onBrand"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {formatTagCode(tag.code)}
        </Text>
        <Text variant="small" color="onBrand">
          {new URL(tag.url).host}
        </Text>
      </View>
    </GradientView>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.dialog },
  hole: { width: 18, height: 18, borderRadius: radii.full },
  qrFrame: { marginVertical: spacing.xs, borderRadius: radii.card, overflow: 'hidden' },
  code: { letterSpacing: 3 },
})
