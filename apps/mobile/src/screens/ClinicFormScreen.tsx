import type { ReactNode } from 'react'

import { Screen, ScreenHeader } from '@/components/ui'
import { ClinicForm } from '@/components/vet/form/ClinicForm'
import { vetText } from '@/i18n/vet'
import type { ScreenProps } from '@/navigation/types'

export function ClinicFormScreen({ navigation, route }: ScreenProps<'ClinicForm'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={vetText.clinic.title} />
      <ClinicForm vetInfo={route.params.vetInfo} onSaved={() => navigation.goBack()} />
    </Screen>
  )
}
