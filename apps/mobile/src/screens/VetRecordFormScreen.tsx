import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'

import { PetUnavailable } from '@/components/pets/PetUnavailable'
import { Notice, Screen, ScreenHeader } from '@/components/ui'
import { RecordForm } from '@/components/vet/form/RecordForm'
import { usePet } from '@/hooks/api/use-pets'
import { vetText } from '@/i18n/vet'
import { buildFollowUpValues, buildRecordFormValues } from '@/lib/vet/record-form'
import type { ScreenProps } from '@/navigation/types'

export function VetRecordFormScreen({
  navigation,
  route,
}: ScreenProps<'VetRecordForm'>): ReactNode {
  // `record` is a snapshot, so a change from another device is not taken for the user's own edit.
  const { petId, record, previousRecord } = route.params
  const pet = usePet(petId)
  if (!pet) return <PetUnavailable />
  return (
    <Screen>
      <ScreenHeader title={record ? vetText.editRecord : vetText.addRecord} subtitle={pet.name} />
      <RecordForm
        petId={petId}
        record={record}
        defaultValues={
          previousRecord ? buildFollowUpValues(previousRecord) : buildRecordFormValues(record)
        }
        notice={previousRecord && <Notice icon={Info} message={vetText.followUpHint} />}
        onDone={() => navigation.goBack()}
      />
    </Screen>
  )
}
