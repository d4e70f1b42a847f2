import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { durations, fixedColors, radii, useAppTheme } from '@/theme'

import { ListRow, type ListRowProps } from './ListRow'

const THUMB_TRAVEL = 20

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'icon' | 'description' | 'isLoading'
> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useAppTheme()
  const duration = durations.fast
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }))
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.outline }]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.full },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: fixedColors.white },
})
