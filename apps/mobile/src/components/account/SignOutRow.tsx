import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/ui'
import { useOutboxState } from '@/hooks/use-outbox'
import { accountText } from '@/i18n/account'
import { useSessionState } from '@/providers/SessionProvider'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast } from '@/store/toast-store'

export function SignOutRow(): ReactNode {
  const { signOut } = useSessionState()
  const unsentCount = useOutboxState(state => state.entries.length)

  async function confirmSignOut(): Promise<void> {
    if (unsentCount === 0 || (await requestConfirmation(accountText.signOutDialog(unsentCount))))
      await signOut()
  }

  return (
    <ListRow
      icon={LogOut}
      label={accountText.signOut}
      accessory={null}
      onPress={() => void confirmSignOut().catch(showErrorToast)}
    />
  )
}
