import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { layout, useAppTheme } from '@/theme'

interface ScreenProps {
  children: ReactNode
  /** Lets the content extend under the status bar. */
  isEdgeToEdge?: boolean
}

/** Applies the top and side insets. The bottom inset belongs to the screen's last element. */
export function Screen({ children, isEdgeToEdge = false }: ScreenProps): ReactNode {
  const { colors } = useAppTheme()
  const { top, left, right } = useSafeAreaInsets()
  const padding = { paddingTop: isEdgeToEdge ? 0 : top, paddingLeft: left, paddingRight: right }
  return (
    <View style={[layout.fill, padding, { backgroundColor: colors.background }]}>
      <View style={[layout.fill, layout.column]}>{children}</View>
    </View>
  )
}
