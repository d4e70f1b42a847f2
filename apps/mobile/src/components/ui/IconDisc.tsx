import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { layout, radii, useAppTheme, type Tone } from '@/theme'

import { Icon } from './Icon'

interface IconDiscProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

export function IconDisc({ icon, tone = 'primary', size = 40 }: IconDiscProps): ReactNode {
  const backgroundColor = useAppTheme().colors[`${tone}Container`]
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: radii.full, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={tone} size={Math.min(size / 2, 40)} />
    </View>
  )
}
