import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { PetAvatar } from '@/components/pets/PetAvatar'
import { Notice, ScreenHeader } from '@/components/ui'
import { usePet } from '@/hooks/api/use-pets'
import { useMarkThreadRead } from '@/hooks/api/use-thread'
import { useDistanceUnit } from '@/hooks/use-distance-unit'
import { inboxText } from '@/i18n/inbox'
import type { OwnerThread } from '@/lib/messaging/threads'
import { spacing } from '@/theme'

import { ConversationLayout } from './ConversationLayout'
import { MessageList } from './MessageList'
import { ReplyComposer } from './ReplyComposer'
import { ThreadMenu } from './ThreadMenu'

export function OwnerConversation({ thread }: { thread: OwnerThread }): ReactNode {
  const pet = usePet(thread.petId)
  const unit = useDistanceUnit()
  const isKeyboardVisible = useKeyboardState(state => state.isVisible)
  useMarkThreadRead(thread)
  const report = pet?.lostReport
  // A typed address resolves to the centre of its town, so a distance from it would mislead.
  const origin = report && report.locationSource !== 'place' ? { point: report, unit } : undefined

  return (
    <ConversationLayout>
      <ScreenHeader
        title={thread.finderName ?? inboxText.unnamedFinder[thread.source]}
        subtitle={pet && inboxText.threadSubtitle[thread.source](pet.name)}
        avatar={pet && <PetAvatar pet={pet} />}
        action={<ThreadMenu thread={thread} />}
      />
      {!isKeyboardVisible && (
        <View style={styles.warning}>
          <Notice icon={ShieldCheck} message={inboxText.scamWarning} />
        </View>
      )}
      <MessageList thread={thread} origin={origin} />
      <ReplyComposer
        thread={thread}
        quickReplies={pet && inboxText.quickReplies[thread.source](pet.name)}
      />
    </ConversationLayout>
  )
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
})
