import type { ReactNode } from 'react'

import { PetUnavailable } from '@/components/pets/PetUnavailable'
import { Screen, ScreenHeader } from '@/components/ui'
import { ClinicForm } from '@/components/vet/form/ClinicForm'
import { usePet } from '@/hooks/api/use-pets'
import { vetText } from '@/i18n/vet'
import type { ScreenProps } from '@/navigation/types'

export function ClinicFormScreen({ navigation, route }: ScreenProps<'ClinicForm'>): ReactNode {
  const { vetInfo } = route.params
  const pet = usePet(vetInfo.petId)
  if (!pet) return <PetUnavailable />
  return (
    <Screen>
      <ScreenHeader title={vetText.clinic.title} subtitle={pet.name} />
      <ClinicForm vetInfo={vetInfo} onSaved={() => navigation.goBack()} />
    </Screen>
  )
}
