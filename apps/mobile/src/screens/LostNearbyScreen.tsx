import LocateOff from 'lucide-react-native/icons/locate-off'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { NearbyList } from '@/components/lost-nearby/NearbyList'
import { SearchAreaButton } from '@/components/lost-nearby/SearchAreaButton'
import { SearchAreaSetup } from '@/components/lost-nearby/SearchAreaSetup'
import { SearchAreaForm } from '@/components/lost-nearby/SearchAreaForm'
import { SpeciesFilter } from '@/components/lost-nearby/SpeciesFilter'
import { BottomSheet, Notice, Screen, TabHeader } from '@/components/ui'
import { useSearchArea } from '@/hooks/use-search-area'
import { commonText } from '@/i18n/common'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { Pet } from '@/lib/api/types'
import { spacing } from '@/theme'

export function LostNearbyScreen(): ReactNode {
  const { location, radiusKm, isPositionStale, updateArea, refreshPosition } = useSearchArea()
  const [species, setSpecies] = useState<Pet['species']>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (!location)
    return (
      <Screen>
        <TabHeader title={commonText.tabs.LostNearby} />
        <SearchAreaSetup onChange={location => updateArea({ location })} />
      </Screen>
    )

  const filter = { lat: location.lat, lng: location.lng, radius: radiusKm, species }
  return (
    <Screen>
      <TabHeader title={commonText.tabs.LostNearby} />
      <View style={styles.controls}>
        <SearchAreaButton
          location={location}
          radiusKm={radiusKm}
          onPress={() => setIsSheetOpen(true)}
        />
        <SpeciesFilter value={species} onChange={setSpecies} />
      </View>
      {isPositionStale && (
        <View style={styles.notice}>
          <Notice icon={LocateOff} tone="warning" message={lostNearbyText.stalePosition} />
        </View>
      )}
      <NearbyList
        filter={filter}
        onRefresh={refreshPosition}
        onChangeRadius={radiusKm => updateArea({ radiusKm })}
        onChangeArea={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={lostNearbyText.areaTitle} onClose={() => setIsSheetOpen(false)}>
          <SearchAreaForm
            initialArea={{ location, radiusKm }}
            onSubmit={area => {
              updateArea(area)
              setIsSheetOpen(false)
            }}
          />
        </BottomSheet>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  // The area button's touch target overlaps the padding under the title.
  controls: { marginTop: -20, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
