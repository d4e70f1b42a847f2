import { StyleSheet } from 'react-native'

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const radii = { control: 12, card: 16, sheet: 20, dialog: 24, full: 999 } as const
export const durations = { fast: 150, normal: 260, slow: 400 } as const

export const TOUCH_TARGET_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
export const CARD_SHADOW = '0 2px 8px rgba(31, 41, 51, 0.08)'

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const

export const typography = {
  display: { fontSize: 30, lineHeight: 38, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.semibold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semibold },
  subtitle: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  /** Keeps content readable on a tablet. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  screenPadding: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
})
