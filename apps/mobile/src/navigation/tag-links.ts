import { StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { create } from 'zustand'

import { extractLinkedCode } from '@/lib/tag-code'
import { useServices } from '@/providers/ServicesProvider'
import { cancelConfirmation } from '@/store/confirmation-store'

const usePendingLinkStore = create<{ code: string | null }>(() => ({ code: null }))

/** Mount it outside SessionProvider, so that a sign-in or sign-out does not reread the launch URL. */
export function TagLinkListener(): null {
  const { http, links } = useServices()
  useEffect(
    () =>
      links.subscribeToIncomingUrls(url => {
        const code = extractLinkedCode(url, http.baseUrl)
        if (code) usePendingLinkStore.setState({ code })
      }),
    [http, links]
  )
  return null
}

/** Opens each received link once, on top of any form in progress. Mount it after the navigator. */
export function TagLinkDispatcher(): null {
  const navigation = useNavigation()
  const { code } = usePendingLinkStore()
  useEffect(() => {
    if (!code) return
    usePendingLinkStore.setState({ code: null })
    cancelConfirmation()
    navigation.dispatch(StackActions.push('PublicProfile', { code }))
  }, [code, navigation])
  return null
}
