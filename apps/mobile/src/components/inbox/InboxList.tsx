import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useMemo, type ReactElement, type ReactNode } from 'react'

import { PushPrompt } from '@/components/notifications/PushPrompt'
import { Button, EmptyState, ErrorState, Skeleton } from '@/components/ui'
import { useInbox } from '@/hooks/api/use-inbox'
import { usePets } from '@/hooks/api/use-pets'
import { useCurrentTime } from '@/hooks/use-current-time'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { inboxText } from '@/i18n/inbox'
import { buildInboxRows, type InboxRow } from '@/lib/messaging/inbox-rows'
import { layout } from '@/theme'

import { HelpedHeading, PetHeading } from './InboxHeadings'
import { ThreadRow } from './ThreadRow'

export function InboxList(): ReactNode {
  const navigation = useNavigation()
  const { data: threads, error, refetch } = useInbox()
  const { pets } = usePets()
  const now = useCurrentTime()
  const refreshControl = usePullToRefresh(refetch)
  const rows = useMemo(() => buildInboxRows(threads ?? []), [threads])

  function renderRow({ item: row }: { item: InboxRow }): ReactElement {
    switch (row.type) {
      case 'petHeading':
        return <PetHeading name={row.petName} pet={pets?.find(({ id }) => id === row.petId)} />
      case 'helpedHeading':
        return <HelpedHeading />
      case 'thread':
        return <ThreadRow thread={row.thread} isFirst={row.isFirst} isLast={row.isLast} now={now} />
    }
  }

  if (!threads && error) return <ErrorState error={error} onRetry={refetch} />
  if (!threads) return <Skeleton shape="disc" count={4} />
  if (threads.length === 0) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={inboxText.emptyTitle}
        message={inboxText.emptyMessage}
      >
        <Button
          variant="outlined"
          label={inboxText.emptyAction}
          onPress={() => navigation.navigate('Tabs', { screen: 'MyPets' })}
        />
      </EmptyState>
    )
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      contentContainerStyle={layout.screenPadding}
      // Anchoring the first visible row would put a new thread above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListFooterComponent={<PushPrompt explainsDenial />}
    />
  )
}
