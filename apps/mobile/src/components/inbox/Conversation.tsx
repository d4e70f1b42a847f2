import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PetAvatar } from '@/components/pets/PetAvatar'
import { ScreenHeader } from '@/components/ui'
import { usePet } from '@/hooks/api/use-pets'
import { useMarkThreadRead } from '@/hooks/api/use-thread'
import { inboxText } from '@/i18n/inbox'
import type { Schemas } from '@/lib/api/types'
import { layout } from '@/theme'

import { MessageBubble } from './MessageBubble'
import { ReplyComposer } from './ReplyComposer'

export function Conversation({ thread }: { thread: Schemas['ThreadResponse'] }): ReactNode {
  const pet = usePet(thread.petId)
  const insets = useSafeAreaInsets()
  useMarkThreadRead(thread)

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top - insets.bottom}
      style={layout.fill}
    >
      <ScreenHeader
        title={thread.finderName ?? inboxText.finder}
        subtitle={pet && inboxText.threadSubtitle(pet.name)}
        avatar={pet && <PetAvatar pet={pet} />}
      />
      <FlashList
        data={thread.messages}
        keyExtractor={message => message.id}
        renderItem={({ item }) => <MessageBubble message={item} />}
        contentContainerStyle={layout.screenPadding}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.5,
        }}
      />
      <ReplyComposer threadId={thread.id} />
    </KeyboardAvoidingView>
  )
}
