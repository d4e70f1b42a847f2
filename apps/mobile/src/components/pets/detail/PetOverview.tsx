import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { LostActionBar } from '@/components/lost-reports/LostActionBar'
import { LostStatusCard } from '@/components/lost-reports/LostStatusCard'
import { Screen } from '@/components/ui'
import type { Pet } from '@/lib/api/types'
import { spacing } from '@/theme'

import { CollapsingPetLayout } from './CollapsingPetLayout'
import { ProfileTab } from './ProfileTab'

export function PetOverview({ pet, tabs }: { pet: Pet; tabs: ReactNode }): ReactNode {
  const lostSummary = pet.lostReport && (
    <View style={styles.lostSummary}>
      <LostStatusCard pet={pet} report={pet.lostReport} />
    </View>
  )
  return (
    <Screen isEdgeToEdge>
      <CollapsingPetLayout pet={pet} summary={lostSummary} tabs={tabs}>
        <ProfileTab pet={pet} />
      </CollapsingPetLayout>
      <LostActionBar pet={pet} />
    </Screen>
  )
}

const styles = StyleSheet.create({ lostSummary: { paddingBottom: spacing.md } })
