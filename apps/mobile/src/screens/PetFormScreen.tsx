import { useState, type ReactNode } from 'react'

import { PetForm } from '@/components/pets/form/PetForm'
import { Screen, ScreenHeader } from '@/components/ui'
import { usePet } from '@/hooks/api/use-pets'
import { petFormText } from '@/i18n/pet-form'
import type { ScreenProps } from '@/navigation/types'

export function PetFormScreen({ navigation, route }: ScreenProps<'PetForm'>): ReactNode {
  // A snapshot, so that a change from another device is not taken for the user's own edit.
  const [pet] = useState(usePet(route.params.petId))
  return (
    <Screen>
      <ScreenHeader title={pet ? petFormText.editTitle : petFormText.addTitle} />
      <PetForm
        pet={pet}
        onSaved={petId => (pet ? navigation.goBack() : navigation.replace('PetDetail', { petId }))}
        onDeleted={() => navigation.popToTop()}
      />
    </Screen>
  )
}
