import { inboxText } from '@/i18n/inbox'
import { useServices } from '@/providers/ServicesProvider'
import { showErrorToast, showToast } from '@/store/toast-store'

type ExternalActions = Record<'copyText' | 'shareText' | 'openUrl', (value: string) => void>

/** Hands a value to the clipboard or another app, and reports the result in a toast. */
export function useExternalActions(): ExternalActions {
  const { links, sharing } = useServices()
  return {
    copyText: text =>
      void sharing.copyText(text).then(() => showToast(inboxText.copied), showErrorToast),
    shareText: text => void sharing.shareText(text).catch(showErrorToast),
    openUrl: url =>
      void links.openExternalUrl(url).catch(() => showToast(inboxText.noAppForLink, 'error')),
  }
}
