import Send from 'lucide-react-native/icons/send'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BottomBar, Chip, ChipScroller, FormError, IconButton } from '@/components/ui'
import { useSendMessage } from '@/hooks/api/use-thread'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { inboxText } from '@/i18n/inbox'
import { ApiError, getErrorMessage } from '@/lib/api/errors'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Schemas } from '@/lib/api/types'
import type { Message, Thread } from '@/lib/messaging/threads'
import { createTextSchema } from '@/lib/validation'
import { useServices } from '@/providers/ServicesProvider'
import { spacing } from '@/theme'

import { ClosedThreadBar } from './ClosedThreadBar'
import { ReplyInput } from './ReplyInput'

const bodySchema = createTextSchema(maxLengths.MessageCreateRequest.body)

interface ReplyComposerProps {
  thread: Thread
  /** Offered while the input is empty. A tap fills the input. */
  quickReplies?: string[]
  /** Sent with the next message. Its `body` applies if the input is empty. */
  attachments?: Partial<Schemas['MessageCreateRequest']>
  onSent?: (message: Message) => void
  /** Shown above the input. */
  children?: ReactNode
}

function formatSendError(error: Error): string {
  const fieldErrors = (error instanceof ApiError && error.body.fields) || {}
  return Object.values(fieldErrors)[0] ?? getErrorMessage(error)
}

export function ReplyComposer({
  thread,
  quickReplies,
  attachments,
  onSent,
  children,
}: ReplyComposerProps): ReactNode {
  const { haptics } = useServices()
  const [text, setText] = useState('')
  // Part of the idempotency key, so that the same text can be sent twice in a row.
  const [sentCount, setSentCount] = useState(0)
  const getMessageId = useIdempotencyKey()
  const reply = useSendMessage(thread)
  const body = text.trim() || attachments?.body
  const lengthError = bodySchema.safeParse(text).error?.issues[0]?.message
  useDiscardGuard(Boolean(body) && !thread.isClosed)

  function changeText(nextText: string): void {
    if (reply.isError) reply.reset()
    setText(nextText)
  }

  function completeReply(message: Message): void {
    haptics.playEffect('success')
    // Removes only the sent text: the user may have typed more during the request.
    setText(currentText => currentText.replace(text, ''))
    setSentCount(sentCount + 1)
    onSent?.(message)
  }

  function sendReply(): void {
    if (!body || lengthError) return
    const fields = { ...attachments, body }
    reply.mutate(
      { ...fields, id: getMessageId({ fields, sentCount }) },
      { onSuccess: completeReply, onError: () => haptics.playEffect('error') }
    )
  }

  if (thread.isClosed) return <ClosedThreadBar thread={thread} />
  return (
    <BottomBar>
      {children}
      <FormError message={reply.error ? formatSendError(reply.error) : lengthError} />
      {quickReplies && text === '' && (
        <ChipScroller>
          {quickReplies.map(quickReply => (
            <Chip key={quickReply} label={quickReply} onPress={() => changeText(quickReply)} />
          ))}
        </ChipScroller>
      )}
      <View style={styles.inputRow}>
        <ReplyInput value={text} onChangeText={changeText} />
        <IconButton
          variant="filled"
          icon={Send}
          label={inboxText.send}
          isLoading={reply.isPending}
          onPress={sendReply}
        />
      </View>
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
})
