import type { ReactNode } from 'react'

import { Screen } from '@/components/ui'
import type { Pet } from '@/lib/api/types'

import { CollapsingPetLayout } from './CollapsingPetLayout'
import { ProfileTab } from './ProfileTab'

export function PetOverview({ pet, tabs }: { pet: Pet; tabs: ReactNode }): ReactNode {
  return (
    <Screen isEdgeToEdge>
      <CollapsingPetLayout pet={pet} tabs={tabs}>
        <ProfileTab pet={pet} />
      </CollapsingPetLayout>
    </Screen>
  )
}
