import type { ReactNode } from 'react'

import { OutboxList } from '@/components/outbox/OutboxList'
import { Screen, ScreenHeader } from '@/components/ui'
import { outboxText } from '@/i18n/outbox'

export function UnsentChangesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={outboxText.title} />
      <OutboxList />
    </Screen>
  )
}
