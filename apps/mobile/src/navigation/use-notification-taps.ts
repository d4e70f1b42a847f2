import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { z } from 'zod'

import { useServices } from '@/providers/ServicesProvider'

const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), threadId: z.string() }),
  z.object({ type: z.literal('pet'), petId: z.string() }),
])

/** Opens the screen that a tapped notification is about, on top of any form in progress. */
export function useNotificationTaps(): void {
  const { push } = useServices()
  const navigation = useNavigation()

  useEffect(
    () =>
      push.subscribeToTaps(rawData => {
        const { data } = pushDataSchema.safeParse(rawData)
        if (data?.type === 'message')
          navigation.dispatch(StackActions.push('Thread', { threadId: data.threadId }))
        if (data?.type === 'pet')
          navigation.dispatch(StackActions.push('PetDetail', { petId: data.petId }))
      }),
    [navigation, push]
  )
}
