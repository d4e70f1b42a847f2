import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { OutboxBanner } from '@/components/outbox/OutboxBanner'
import { SegmentedControl } from '@/components/ui'
import { petText } from '@/i18n/pets'
import type { PetTab } from '@/navigation/types'
import { spacing, useAppTheme } from '@/theme'

const PET_TABS: PetTab[] = ['profile', 'vet', 'gallery', 'qr']

interface PetTabsProps {
  selectedTab: PetTab
  onSelect: (tab: PetTab) => void
}

export function PetTabs({ selectedTab, onSelect }: PetTabsProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={{ backgroundColor: colors.background }}>
      <OutboxBanner />
      <View style={styles.tabs}>
        <SegmentedControl
          role="tab"
          label={petText.tabsLabel}
          values={PET_TABS}
          valueLabels={petText.tabs}
          selectedValue={selectedTab}
          onSelect={onSelect}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
