import LocateOff from 'lucide-react-native/icons/locate-off'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { NearbyList } from '@/components/lost-nearby/NearbyList'
import { SearchAreaButton } from '@/components/lost-nearby/SearchAreaButton'
import { SearchAreaForm } from '@/components/lost-nearby/SearchAreaForm'
import { SearchAreaSetup } from '@/components/lost-nearby/SearchAreaSetup'
import { SpeciesFilter } from '@/components/lost-nearby/SpeciesFilter'
import { TabHeader } from '@/components/tabs/TabHeader'
import { BottomSheet, Notice, Screen } from '@/components/ui'
import { useSearchArea } from '@/hooks/use-search-area'
import { commonText } from '@/i18n/common'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { Pet } from '@/lib/api/types'
import { layout, spacing } from '@/theme'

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
      <TabHeader title={commonText.tabs.LostNearby}>
        <View style={styles.subtitle}>
          <SearchAreaButton
            location={location}
            radiusKm={radiusKm}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </TabHeader>
      <View style={[layout.tightStack, styles.filter]}>
        <SpeciesFilter value={species} onChange={setSpecies} />
        {isPositionStale && (
          <Notice icon={LocateOff} tone="warning" message={lostNearbyText.stalePosition} />
        )}
      </View>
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
  // The button's touch target is taller than its text, and overlaps the padding around it.
  subtitle: { width: '100%', marginTop: -spacing.lg, marginBottom: -spacing.md },
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
