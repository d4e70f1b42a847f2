import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import { commonText } from '@/i18n/common'
import { requestConfirmation } from '@/store/confirmation-store'

/** Asks before the user leaves an edited form. Call `allowLeaving` once the form is saved. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action)
    void requestConfirmation(commonText.discardDialog).then(isConfirmed => {
      if (isConfirmed) navigation.dispatch(data.action)
    })
  })

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true
    },
  }
}
