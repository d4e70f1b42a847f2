import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SegmentedControl } from '@/components/ui'
import { petText } from '@/i18n/pets'
import type { PetTab } from '@/navigation/types'
import { spacing, useAppTheme } from '@/theme'

const PET_TABS: PetTab[] = ['profile', 'qr']

interface PetTabsProps {
  selectedTab: PetTab
  onSelect: (tab: PetTab) => void
}

export function PetTabs({ selectedTab, onSelect }: PetTabsProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={[styles.tabs, { backgroundColor: colors.background }]}>
      <SegmentedControl
        role="tab"
        label={petText.tabsLabel}
        values={PET_TABS}
        valueLabels={petText.tabs}
        selectedValue={selectedTab}
        onSelect={onSelect}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
