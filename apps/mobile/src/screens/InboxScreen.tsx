import type { ReactNode } from 'react'

import { InboxList } from '@/components/inbox/InboxList'
import { TabHeader } from '@/components/tabs/TabHeader'
import { Screen } from '@/components/ui'
import { commonText } from '@/i18n/common'

export function InboxScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title={commonText.tabs.Inbox} />
      <InboxList />
    </Screen>
  )
}
