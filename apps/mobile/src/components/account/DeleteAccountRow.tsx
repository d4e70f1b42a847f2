import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/ui'
import { useDeleteAccount } from '@/hooks/api/use-account'
import { accountText } from '@/i18n/account'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast, showToast } from '@/store/toast-store'

export function DeleteAccountRow(): ReactNode {
  const deleteAccount = useDeleteAccount()

  async function confirmDeletion(): Promise<void> {
    if (!(await requestConfirmation(accountText.deleteDialog))) return
    await deleteAccount.mutateAsync()
    showToast(accountText.accountDeleted)
  }

  return (
    <ListRow
      isDestructive
      icon={Trash}
      label={accountText.deleteAccount}
      accessory={null}
      isLoading={deleteAccount.isPending}
      onPress={() => void confirmDeletion().catch(showErrorToast)}
    />
  )
}
