import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactNode } from 'react'

import { EmptyState, ErrorState, Skeleton } from '@/components/ui'
import { FloatingButton } from '@/components/ui/FloatingButton'
import { useVetInfo, useVetRecords } from '@/hooks/api/use-vet'
import { vetText } from '@/i18n/vet'
import type { Pet } from '@/lib/api/types'

import { ClinicCard } from './ClinicCard'
import { RecordList } from './RecordList'

function VetContent({ pet }: { pet: Pet }): ReactNode {
  const vetInfo = useVetInfo(pet)
  const records = useVetRecords(pet)

  function refetchVetData(): Promise<unknown> {
    return Promise.all([vetInfo.refetch(), records.refetch()])
  }

  if (!records.data && !records.error) return <Skeleton shape="disc" count={4} />
  return (
    <RecordList
      records={records.data ?? []}
      header={vetInfo.data && <ClinicCard vetInfo={vetInfo.data} />}
      emptyState={
        records.data ? (
          <EmptyState icon={Syringe} title={vetText.emptyTitle} message={vetText.emptyMessage} />
        ) : (
          <ErrorState error={records.error} onRetry={refetchVetData} />
        )
      }
      onRefresh={refetchVetData}
    />
  )
}

export function VetTab({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  return (
    <>
      <VetContent pet={pet} />
      <FloatingButton
        icon={Plus}
        label={vetText.addRecord}
        onPress={() => navigation.navigate('VetRecordForm', { petId: pet.id })}
      />
    </>
  )
}
