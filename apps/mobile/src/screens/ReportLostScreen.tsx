import type { ReactNode } from 'react'

import { ReportForm } from '@/components/lost-reports/ReportForm'
import { PetUnavailable } from '@/components/pets/PetUnavailable'
import { Screen } from '@/components/ui'
import { usePet } from '@/hooks/api/use-pets'
import type { ScreenProps } from '@/navigation/types'

export function ReportLostScreen({ route }: ScreenProps<'ReportLost'>): ReactNode {
  const pet = usePet(route.params.petId)
  if (!pet) return <PetUnavailable />
  return (
    <Screen>
      <ReportForm pet={pet} />
    </Screen>
  )
}
