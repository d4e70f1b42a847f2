import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useAppTheme, type ColorName } from '@/theme'

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorName
  strokeWidth?: number
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Shape,
  size = 20,
  color = 'onSurface',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  )
}
