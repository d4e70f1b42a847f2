import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'

import { Notice, ScreenHeader } from '@/components/ui'
import { useMarkThreadRead } from '@/hooks/api/use-thread'
import { inboxText } from '@/i18n/inbox'
import type { FinderThread } from '@/lib/messaging/threads'

import { ConversationLayout } from './ConversationLayout'
import { FinderComposer } from './FinderComposer'
import { FinderThreadAvatar } from './FinderThreadAvatar'
import { MessageList } from './MessageList'
import { PrivateLink } from './PrivateLink'
import { ThreadMenu } from './ThreadMenu'
import { WaitingAdvice } from './WaitingAdvice'

export function FinderConversation({ thread }: { thread: FinderThread }): ReactNode {
  useMarkThreadRead(thread)
  const { sentTitle, sentMessage } = inboxText.waiting
  const lastMessage = thread.messages.at(-1)
  const isAwaitingReply =
    !thread.isClosed && lastMessage?.from === 'finder' && !lastMessage.isQuarantined

  return (
    <ConversationLayout>
      <ScreenHeader
        title={thread.petName}
        subtitle={inboxText.finderSubtitle}
        avatar={<FinderThreadAvatar thread={thread} />}
        action={
          <ThreadMenu thread={thread}>
            <PrivateLink url={thread.url} />
          </ThreadMenu>
        }
      />
      <MessageList
        thread={thread}
        header={<WaitingAdvice thread={thread} />}
        footer={
          isAwaitingReply ? (
            <Notice tone="success" icon={ShieldCheck} title={sentTitle} message={sentMessage} />
          ) : undefined
        }
      />
      <FinderComposer thread={thread} />
    </ConversationLayout>
  )
}
