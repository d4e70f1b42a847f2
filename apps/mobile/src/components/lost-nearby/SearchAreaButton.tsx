import ChevronRight from 'lucide-react-native/icons/chevron-right'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, PressableScale, Text } from '@/components/ui'
import { useDistanceUnit } from '@/hooks/use-distance-unit'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { SelectedLocation } from '@/lib/device-location'
import { formatDistance, type RadiusKm } from '@/lib/distance'
import { layout, spacing, TOUCH_TARGET_SIZE } from '@/theme'

interface SearchAreaButtonProps {
  location: SelectedLocation
  radiusKm: RadiusKm
  onPress: () => void
}

export function SearchAreaButton({
  location,
  radiusKm,
  onPress,
}: SearchAreaButtonProps): ReactNode {
  const unit = useDistanceUnit()
  return (
    <PressableScale
      accessibilityHint={lostNearbyText.changeArea}
      onPress={onPress}
      style={[layout.row, styles.button]}
    >
      <Icon icon={location.source === 'device' ? LocateFixed : MapPin} color="primary" size={16} />
      <Text variant="label" color="primary" style={layout.shrink}>
        {lostNearbyText.areaSummary(location.label, formatDistance(radiusKm, unit))}
      </Text>
      <Icon icon={ChevronRight} color="primary" size={16} />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
})
