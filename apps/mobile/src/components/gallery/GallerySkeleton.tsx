import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { commonText } from '@/i18n/common'
import { useAppTheme } from '@/theme'

import { COLUMN_COUNT, gridStyles } from './grid-layout'

const ROW_COUNT = 3

export function GallerySkeleton(): ReactNode {
  const backgroundColor = useAppTheme().colors.outlineVariant
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonText.loading}
      style={[gridStyles.grid, styles.rows]}
    >
      {Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[gridStyles.cell, styles.column]}>
          <View style={[gridStyles.tile, { backgroundColor }]} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, width: `${Math.floor(100 / COLUMN_COUNT)}%` },
})
