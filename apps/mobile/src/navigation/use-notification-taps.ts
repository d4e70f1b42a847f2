import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native'
import { useEffect } from 'react'
import { z } from 'zod'

import { useServices } from '@/providers/ServicesProvider'
import { cancelConfirmation } from '@/store/confirmation-store'

const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message'), threadId: z.string() }),
  z.object({ type: z.literal('reply'), threadId: z.string() }),
  z.object({ type: z.literal('lost_alert'), code: z.string() }),
  z.object({ type: z.literal('pet'), petId: z.string() }),
  z.object({ type: z.literal('vet_reminder'), petId: z.string() }),
])

function buildTapAction(data: z.infer<typeof pushDataSchema>): StackActionType {
  switch (data.type) {
    case 'message':
      return StackActions.push('Thread', { threadId: data.threadId })
    case 'reply':
      return StackActions.push('ReplyNotification', { threadId: data.threadId })
    case 'lost_alert':
      return StackActions.push('PublicProfile', { code: data.code })
    case 'pet':
      return StackActions.push('PetDetail', { petId: data.petId })
    case 'vet_reminder':
      return StackActions.push('PetDetail', { petId: data.petId, tab: 'vet' })
  }
}

/** Opens the screen that a tapped notification is about, on top of any form in progress. */
export function useNotificationTaps(): void {
  const { push } = useServices()
  const navigation = useNavigation()

  useEffect(
    () =>
      push.subscribeToTaps(rawData => {
        const { data } = pushDataSchema.safeParse(rawData)
        if (!data) return
        cancelConfirmation()
        navigation.dispatch(buildTapAction(data))
      }),
    [navigation, push]
  )
}
