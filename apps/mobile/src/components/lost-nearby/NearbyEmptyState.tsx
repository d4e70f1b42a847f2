import House from 'lucide-react-native/icons/house'
import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

import { Button, EmptyState } from '@/components/ui'
import type { NearbyFilter } from '@/hooks/api/use-nearby-reports'
import { useDistanceUnit } from '@/hooks/use-distance-unit'
import { lostNearbyText } from '@/i18n/lost-nearby'
import { formatDistance, RADIUS_STEPS_KM, type RadiusKm } from '@/lib/distance'

export interface SearchAreaActions {
  onChangeRadius: (radiusKm: RadiusKm) => void
  onChangeArea: () => void
}

interface NearbyEmptyStateProps extends SearchAreaActions {
  filter: NearbyFilter
  refreshControl: ScrollViewProps['refreshControl']
}

export function NearbyEmptyState({
  filter: { radius, species },
  refreshControl,
  onChangeRadius,
  onChangeArea,
}: NearbyEmptyStateProps): ReactNode {
  const unit = useDistanceUnit()
  const widerRadiusKm = RADIUS_STEPS_KM.find(radiusKm => radiusKm > radius)
  const pluralSpecies = species && lostNearbyText.species[species]
  return (
    <EmptyState
      icon={House}
      tone="success"
      refreshControl={refreshControl}
      title={lostNearbyText.emptyTitle}
      message={lostNearbyText.emptyMessage(formatDistance(radius, unit), pluralSpecies)}
    >
      {widerRadiusKm && (
        <Button
          label={lostNearbyText.widenRadius(formatDistance(widerRadiusKm, unit))}
          onPress={() => onChangeRadius(widerRadiusKm)}
        />
      )}
      <Button variant="text" label={lostNearbyText.changeArea} onPress={onChangeArea} />
    </EmptyState>
  )
}
