import { useServices } from '@/providers/ServicesProvider'
import type { PermissionStatus } from '@/services/permissions'
import { showErrorToast } from '@/store/toast-store'

import { useAccount, useUpdateAccount } from './api/use-account'
import { usePushPermission } from './use-push'

interface NotificationSetting {
  /** True only if both the account's setting and the system permission allow pushes. */
  isEnabled: boolean
  isDisabledOnAccount: boolean
  isSaving: boolean
  permission: PermissionStatus | undefined
  setIsEnabled: (isEnabled: boolean) => void
}

export function useNotificationSetting(): NotificationSetting {
  const { links } = useServices()
  const { data: account } = useAccount()
  const updateAccount = useUpdateAccount()
  const { status: permission, requestPermission } = usePushPermission()

  function setIsEnabled(notificationsEnabled: boolean): void {
    if (notificationsEnabled !== account?.notificationsEnabled)
      updateAccount.mutate({ notificationsEnabled }, { onError: showErrorToast })
    if (!notificationsEnabled) return
    if (permission === 'undetermined') requestPermission()
    if (permission === 'denied') links.openSettings().catch(showErrorToast)
  }

  return {
    isEnabled: permission === 'granted' && Boolean(account?.notificationsEnabled),
    isDisabledOnAccount: account?.notificationsEnabled === false,
    isSaving: updateAccount.isPending,
    permission,
    setIsEnabled,
  }
}
