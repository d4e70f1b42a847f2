import type { ReactNode } from 'react'

import { GalleryTab } from '@/components/gallery/GalleryTab'
import { PetHeader } from '@/components/pets/detail/PetHeader'
import { PetOverview } from '@/components/pets/detail/PetOverview'
import { PetTabs } from '@/components/pets/detail/PetTabs'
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

  const tabs = (
    <PetTabs selectedTab={tab} onSelect={nextTab => navigation.setParams({ tab: nextTab })} />
  )
  if (tab === 'profile') return <PetOverview pet={pet} tabs={tabs} />
  return (
    <Screen>
      <PetHeader pet={pet} />
      {tabs}
      {tab === 'gallery' && <GalleryTab pet={pet} />}
      {tab === 'vet' && <VetTab pet={pet} />}
      {tab === 'qr' && <QrTab pet={pet} />}
    </Screen>
  )
}
