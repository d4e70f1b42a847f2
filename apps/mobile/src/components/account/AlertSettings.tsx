import Bell from 'lucide-react-native/icons/bell'
import House from 'lucide-react-native/icons/house'
import Megaphone from 'lucide-react-native/icons/megaphone'
import { useState, type ReactNode } from 'react'

import { BottomSheet, ListGroup, ListRow, PermissionNotice, SwitchRow } from '@/components/ui'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useNotificationSetting } from '@/hooks/use-notification-setting'
import { accountText } from '@/i18n/account'
import type { Schemas } from '@/lib/api/types'
import { showErrorToast } from '@/store/toast-store'

import { AlertRadiusRow } from './AlertRadiusRow'
import { HomeAreaForm } from './HomeAreaForm'

export function AlertSettings({ account }: { account: Schemas['AccountResponse'] }): ReactNode {
  const notifications = useNotificationSetting()
  const updateAccount = useUpdateAccount()
  const [isEditingHomeArea, setIsEditingHomeArea] = useState(false)
  const { lostAlertsEnabled } = account
  const needsNotifications = lostAlertsEnabled && !notifications.isEnabled

  function toggleLostAlerts(isOn: boolean): void {
    if (isOn) setIsEditingHomeArea(true)
    else updateAccount.mutate({ lostAlertsEnabled: false }, { onError: showErrorToast })
  }

  return (
    <>
      <ListGroup title={accountText.alerts}>
        <SwitchRow
          icon={Bell}
          label={accountText.notifications}
          description={notifications.isEnabled ? undefined : accountText.notificationsOffHint}
          isOn={notifications.isEnabled}
          isLoading={notifications.isSaving}
          onChange={notifications.setIsEnabled}
        />
        <SwitchRow
          icon={Megaphone}
          label={accountText.lostAlerts}
          description={needsNotifications ? accountText.lostAlertsNeedNotifications : undefined}
          isOn={lostAlertsEnabled}
          isLoading={updateAccount.isPending}
          onChange={toggleLostAlerts}
        />
        {lostAlertsEnabled && (
          <ListRow
            icon={House}
            label={accountText.homeArea}
            value={account.homeAreaLabel ?? accountText.unnamedHomeArea}
            onPress={() => setIsEditingHomeArea(true)}
          />
        )}
        <AlertRadiusRow account={account} />
      </ListGroup>
      {notifications.permission === 'denied' && (
        <PermissionNotice message={accountText.notificationsDenied} />
      )}
      {isEditingHomeArea && (
        <BottomSheet title={accountText.homeArea} onClose={() => setIsEditingHomeArea(false)}>
          <HomeAreaForm isOptIn={!lostAlertsEnabled} onSaved={() => setIsEditingHomeArea(false)} />
        </BottomSheet>
      )}
    </>
  )
}
