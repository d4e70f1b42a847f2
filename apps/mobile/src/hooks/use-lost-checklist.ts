import { useEffect, useState } from 'react'

import type { ChecklistStep } from '@/lib/lost-reports/checklist-steps'
import { useSession } from '@/providers/SessionProvider'
import { showErrorToast } from '@/store/toast-store'

type StepStates = Partial<Record<ChecklistStep, boolean>>

interface LostChecklistState {
  isDoneByStep: StepStates
  toggleStep: (step: ChecklistStep) => void
}

/** Keeps the ticks of one report on this device. */
export function useLostChecklist(reportId: string): LostChecklistState {
  const { storage } = useSession()
  const storageKey = `lost-checklist:${reportId}`
  const [isDoneByStep, setIsDoneByStep] = useState<StepStates>({})

  useEffect(() => {
    storage
      .listValues<StepStates>(storageKey)
      .then(([storedStates = {}]) => setIsDoneByStep(storedStates), showErrorToast)
  }, [storage, storageKey])

  function toggleStep(step: ChecklistStep): void {
    const nextStates = { ...isDoneByStep, [step]: !isDoneByStep[step] }
    setIsDoneByStep(nextStates)
    storage.setValues({ [storageKey]: nextStates }).catch(showErrorToast)
  }

  return { isDoneByStep, toggleStep }
}
