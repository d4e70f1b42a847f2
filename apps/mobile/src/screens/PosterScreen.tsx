import House from 'lucide-react-native/icons/house'
import type { ReactNode } from 'react'

import { PetUnavailable } from '@/components/pets/PetUnavailable'
import { PosterPreview } from '@/components/posters/PosterPreview'
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui'
import { usePet } from '@/hooks/api/use-pets'
import { commonText } from '@/i18n/common'
import { posterText } from '@/i18n/posters'
import { buildPosterContent } from '@/lib/poster-content'
import type { ScreenProps } from '@/navigation/types'

export function PosterScreen({ navigation, route }: ScreenProps<'Poster'>): ReactNode {
  const pet = usePet(route.params.petId)
  if (!pet) return <PetUnavailable />
  return (
    <Screen>
      <ScreenHeader title={posterText.title(pet.name)} />
      {pet.lostReport ? (
        <PosterPreview content={buildPosterContent(pet, pet.lostReport)} />
      ) : (
        <EmptyState
          icon={House}
          tone="success"
          title={posterText.homeTitle(pet.name)}
          message={posterText.homeMessage}
        >
          <Button label={commonText.done} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  )
}
