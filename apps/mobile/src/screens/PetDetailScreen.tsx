import type { ReactNode } from 'react'

import { GalleryTab } from '@/components/gallery/GalleryTab'
import { LostActionBar } from '@/components/lost-reports/LostActionBar'
import { LostStatusCard } from '@/components/lost-reports/LostStatusCard'
import { CollapsingPetLayout } from '@/components/pets/detail/CollapsingPetLayout'
import { PetTabs } from '@/components/pets/detail/PetTabs'
import { ProfileTab } from '@/components/pets/detail/ProfileTab'
import { PetUnavailable } from '@/components/pets/PetUnavailable'
import { QrTab } from '@/components/tags/QrTab'
import { Screen } from '@/components/ui'
import { VetTab } from '@/components/vet/VetTab'
import { usePet } from '@/hooks/api/use-pets'
import type { ScreenProps } from '@/navigation/types'

export function PetDetailScreen({ navigation, route }: ScreenProps<'PetDetail'>): ReactNode {
  const { petId, tab = 'profile' } = route.params
  const pet = usePet(petId)
  if (!pet) return <PetUnavailable />

  return (
    <Screen isEdgeToEdge>
      <CollapsingPetLayout
        pet={pet}
        statusCard={pet.lostReport && <LostStatusCard pet={pet} report={pet.lostReport} />}
        tabs={
          <PetTabs selectedTab={tab} onSelect={nextTab => navigation.setParams({ tab: nextTab })} />
        }
        content={tab === 'profile' ? <ProfileTab pet={pet} /> : null}
      />
      {tab === 'profile' && <LostActionBar pet={pet} />}
      {tab === 'vet' && <VetTab pet={pet} />}
      {tab === 'gallery' && <GalleryTab pet={pet} />}
      {tab === 'qr' && <QrTab pet={pet} />}
    </Screen>
  )
}
