import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CARD_SHADOW, layout, radii, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme'

import { PressableScale } from './PressableScale'
import { Text } from './Text'

interface SegmentedControlProps<Value extends string> {
  label: string
  values: readonly Value[]
  valueLabels: Record<Value, string>
  selectedValue: Value
  onSelect: (value: Value) => void
  /** `tab` switches the content below. `radio` is a form input. */
  role?: 'tab' | 'radio'
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onSelect,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme()
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: CARD_SHADOW }
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue
        return (
          <PressableScale
            key={value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hapticEffect="selection"
            onPress={() => onSelect(value)}
            style={styles.touchTarget}
          >
            <View style={[layout.center, styles.segment, isSelected && selectedStyle]}>
              <Text variant="label" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {valueLabels[value]}
              </Text>
            </View>
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control },
  touchTarget: { flexGrow: 1, minWidth: 68, minHeight: TOUCH_TARGET_SIZE, padding: spacing.xs },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs, borderRadius: radii.control - spacing.xs },
})
