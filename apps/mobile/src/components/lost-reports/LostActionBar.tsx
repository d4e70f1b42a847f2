import { useNavigation } from '@react-navigation/native'
import House from 'lucide-react-native/icons/house'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { BottomBar, Button } from '@/components/ui'
import { useMarkPetFound } from '@/hooks/api/use-lost-reports'
import { lostReportText } from '@/i18n/lost-reports'
import type { Pet } from '@/lib/api/types'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast, showToast } from '@/store/toast-store'

import { Confetti } from './Confetti'

export function LostActionBar({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  const markFound = useMarkPetFound(pet.id)

  async function confirmFound(): Promise<void> {
    const dialogText = lostReportText.foundDialog(pet.name)
    if (!(await requestConfirmation(dialogText, { isDestructive: false }))) return
    await markFound.mutateAsync()
    showToast(lostReportText.found(pet.name))
  }

  return (
    <>
      <BottomBar>
        {pet.status === 'lost' ? (
          <Button
            icon={House}
            label={lostReportText.markFound}
            isLoading={markFound.isPending}
            onPress={() => void confirmFound().catch(showErrorToast)}
          />
        ) : (
          <Button
            variant="dangerOutlined"
            icon={TriangleAlert}
            label={lostReportText.markLost}
            onPress={() => navigation.navigate('ReportLost', { petId: pet.id })}
          />
        )}
      </BottomBar>
      {markFound.isSuccess && <Confetti />}
    </>
  )
}
