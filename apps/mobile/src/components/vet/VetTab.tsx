import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import Syringe from 'lucide-react-native/icons/syringe'
import type { ReactNode } from 'react'

import { TabEmptyState } from '@/components/pets/detail/TabEmptyState'
import { FloatingButton, Skeleton } from '@/components/ui'
import { useVetInfo, useVetRecords } from '@/hooks/api/use-vet'
import { vetText } from '@/i18n/vet'
import type { Pet } from '@/lib/api/types'

import { ClinicCard } from './ClinicCard'
import { RecordList } from './RecordList'

export function VetTab({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  const vetInfo = useVetInfo(pet)
  const { data: records, error, refetch } = useVetRecords(pet)
  const isLoading = !records && !error
  const isEmpty = !isLoading && !records?.length
  const addButton = {
    icon: Plus,
    label: vetText.addRecord,
    onPress: () => navigation.navigate('VetRecordForm', { petId: pet.id }),
  }

  function refetchVetData(): Promise<unknown> {
    return Promise.all([vetInfo.refetch(), refetch()])
  }

  return (
    <>
      {isLoading ? (
        <Skeleton shape="disc" count={4} />
      ) : (
        <RecordList
          records={records ?? []}
          header={vetInfo.data && <ClinicCard vetInfo={vetInfo.data} />}
          emptyState={
            <TabEmptyState
              icon={Syringe}
              title={vetText.emptyTitle}
              message={vetText.emptyMessage}
              error={records ? null : error}
              onRetry={refetchVetData}
              addButton={addButton}
            />
          }
          onRefresh={refetchVetData}
        />
      )}
      {!isEmpty && <FloatingButton {...addButton} />}
    </>
  )
}
