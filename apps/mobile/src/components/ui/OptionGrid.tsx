import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { layout, radii, spacing, useAppTheme } from '@/theme'

import { Field } from './Field'
import { Icon } from './Icon'
import { PressableScale } from './PressableScale'
import { Text } from './Text'

interface OptionGridProps<Value extends string> {
  label: string
  options: { value: Value; label: string; icon: LucideIcon }[]
  selectedValue: Value
  onSelect: (value: Value) => void
}

/** A single choice among tiles that each have an icon. */
export function OptionGrid<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionGridProps<Value>): ReactNode {
  const { colors } = useAppTheme()
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map(option => {
          const isSelected = option.value === selectedValue
          const color = isSelected ? 'primary' : 'onSurface'
          const backgroundColor = isSelected ? colors.primaryContainer : colors.surface
          const borderColor = isSelected ? colors.primary : colors.outlineVariant
          return (
            <PressableScale
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              hapticEffect="selection"
              onPress={() => onSelect(option.value)}
              style={[layout.center, styles.tile, { backgroundColor, borderColor }]}
            >
              <Icon icon={option.icon} color={color} size={24} />
              <Text variant="small" weight="medium" color={color}>
                {option.label}
              </Text>
            </PressableScale>
          )
        })}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 68,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
})
