import Slider from '@react-native-community/slider'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Pill, PressableScale, Text } from '@/components/ui'
import { useDistanceUnit } from '@/hooks/use-distance-unit'
import { formatDistance, RADIUS_STEPS_KM, type RadiusKm } from '@/lib/distance'
import { useServices } from '@/providers/ServicesProvider'
import { layout, spacing, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme'

interface RadiusSliderProps {
  label: string
  value: RadiusKm
  onChange: (radiusKm: RadiusKm) => void
}

export function RadiusSlider({ label, value, onChange }: RadiusSliderProps): ReactNode {
  const { colors } = useAppTheme()
  const { haptics } = useServices()
  const unit = useDistanceUnit()

  function selectStep(index: number): void {
    const radiusKm = RADIUS_STEPS_KM[index]
    if (radiusKm === undefined || radiusKm === value) return
    haptics.playEffect('selection')
    onChange(radiusKm)
  }

  return (
    <View style={styles.container}>
      <View style={layout.row}>
        <Text variant="label" style={layout.fill}>
          {label}
        </Text>
        <Pill label={formatDistance(value, unit)} />
      </View>
      {/* The slider would announce its step index, so screen readers get the radio group. */}
      <View aria-hidden>
        <Slider
          step={1}
          minimumValue={0}
          maximumValue={RADIUS_STEPS_KM.length - 1}
          value={RADIUS_STEPS_KM.indexOf(value)}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.brand}
          onValueChange={selectStep}
          style={styles.slider}
        />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.steps}>
        {RADIUS_STEPS_KM.map((radiusKm, index) => (
          <PressableScale
            key={radiusKm}
            role="radio"
            aria-checked={radiusKm === value}
            onPress={() => selectStep(index)}
            style={styles.step}
          >
            <Text
              variant="caption"
              weight={radiusKm === value ? 'semibold' : 'regular'}
              color={radiusKm === value ? 'primary' : 'onSurfaceVariant'}
            >
              {formatDistance(radiusKm, unit)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The lower part of each step's touch target is empty, and serves as the gap below.
  container: { marginBottom: -spacing.md },
  slider: { marginHorizontal: spacing.sm, height: TOUCH_TARGET_SIZE },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
  step: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center' },
})
