import { StyleSheet } from 'react-native'

import { radii, spacing } from '@/theme'

export const COLUMN_COUNT = 3
export const TILE_GAP = 6

export const gridStyles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
  tile: { aspectRatio: 1, borderRadius: radii.control, overflow: 'hidden' },
})
