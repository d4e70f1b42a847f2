import { useNavigation } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { FinderThreadAvatar } from '@/components/inbox/FinderThreadAvatar'
import { CountBadge, IconButton, PressableScale, Text } from '@/components/ui'
import { useFinderThread } from '@/hooks/api/use-thread'
import { useRemoveSavedThread } from '@/hooks/use-saved-threads'
import { commonText } from '@/i18n/common'
import { foundPetText } from '@/i18n/found-pet'
import { inboxText } from '@/i18n/inbox'
import { hasErrorStatus } from '@/lib/api/errors'
import type { SavedThread } from '@/lib/finder/saved-threads'
import { formatThreadPreview } from '@/lib/messaging/message-text'
import { listUnreadMessages, type FinderThread } from '@/lib/messaging/threads'
import { requestConfirmation } from '@/store/confirmation-store'
import { layout, spacing } from '@/theme'

function formatPreview(thread: FinderThread | undefined, error: Error | null): string {
  if (hasErrorStatus(error, 404)) return inboxText.deletedTitle
  return thread ? formatThreadPreview(thread) : foundPetText.savedThreads.open
}

export function SavedThreadRow({ savedThread }: { savedThread: SavedThread }): ReactNode {
  const { threadToken, petName, species } = savedThread
  const navigation = useNavigation()
  const removal = useRemoveSavedThread()
  const { data: thread, error } = useFinderThread(threadToken)
  const unreadCount = thread ? listUnreadMessages(thread).length : 0
  const preview = formatPreview(thread, error)
  const spokenName = unreadCount > 0 ? commonText.tabWithBadge(petName, unreadCount) : petName

  async function confirmRemoval(): Promise<void> {
    if (await requestConfirmation(foundPetText.savedThreads.removeDialog(petName)))
      removal.mutate(savedThread)
  }

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`${spokenName}, ${preview}`}
        pressedScale={0.98}
        onPress={() => navigation.navigate('FinderThread', { threadToken })}
        style={[layout.row, layout.fill, styles.summary]}
      >
        <FinderThreadAvatar thread={thread ?? { species, photoPath: null }} />
        <View style={layout.fill}>
          <Text variant="subtitle" numberOfLines={1}>
            {petName}
          </Text>
          <Text variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {preview}
          </Text>
        </View>
        <CountBadge count={unreadCount} />
      </PressableScale>
      <IconButton
        icon={X}
        label={foundPetText.savedThreads.remove(petName)}
        onPress={() => void confirmRemoval()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { padding: spacing.md, paddingRight: spacing.xs },
})
