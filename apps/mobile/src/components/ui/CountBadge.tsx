import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Badge } from 'react-native-paper'

import { fontFamilies } from '@/theme'

const MAX_SHOWN_COUNT = 99

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null
  return (
    <Badge size={20} maxFontSizeMultiplier={1.2} style={styles.badge}>
      {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
    </Badge>
  )
}

const styles = StyleSheet.create({
  badge: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 20 },
})
