import FileDown from 'lucide-react-native/icons/file-down'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/ui'
import { useExportAccount } from '@/hooks/api/use-account'
import { accountText } from '@/i18n/account'
import { getToday } from '@/lib/dates'
import { useServices } from '@/providers/ServicesProvider'
import { showErrorToast } from '@/store/toast-store'

export function ExportRow(): ReactNode {
  const { sharing } = useServices()
  const exportAccount = useExportAccount()

  async function shareExport(): Promise<void> {
    const json = JSON.stringify(await exportAccount.mutateAsync(), null, 2)
    await sharing.shareJsonFile(`trotback-data-${getToday()}.json`, json)
  }

  return (
    <ListRow
      icon={FileDown}
      label={accountText.exportData}
      isLoading={exportAccount.isPending}
      onPress={() => void shareExport().catch(showErrorToast)}
    />
  )
}
