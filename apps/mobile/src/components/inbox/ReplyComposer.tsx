import Clock from 'lucide-react-native/icons/clock'
import Send from 'lucide-react-native/icons/send'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { BottomBar, Chip, FormError, IconButton, Notice } from '@/components/ui'
import { useSendMessage } from '@/hooks/api/use-thread'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { inboxText } from '@/i18n/inbox'
import { getErrorMessage } from '@/lib/api/errors'
import maxLengths from '@/lib/api/max-lengths.json'
import { generateId } from '@/lib/ids'
import type { Thread } from '@/lib/messages'
import { createTextSchema } from '@/lib/validation'
import { spacing } from '@/theme'

import { ClosedThreadBar } from './ClosedThreadBar'
import { ReplyInput } from './ReplyInput'

const bodySchema = createTextSchema(maxLengths.MessageCreateRequest.body)

interface ReplyComposerProps {
  thread: Thread
  /** Offered while the input is empty. A tap fills the input. */
  quickReplies?: string[]
  hint?: string
}

export function ReplyComposer({ thread, quickReplies, hint }: ReplyComposerProps): ReactNode {
  const [body, setBody] = useState('')
  const reply = useSendMessage(thread)
  const lengthError = bodySchema.safeParse(body).error?.issues[0]?.message
  const isRetry = reply.isError && reply.variables.body === body
  useDiscardGuard(body.trim() !== '' && !thread.isClosed)

  function sendReply(): void {
    if (!body.trim() || lengthError) return
    // A retry keeps its id, because the failed attempt may have reached the server.
    const id = isRetry ? reply.variables.id : generateId()
    // Removes only the sent text: the user may have typed more during the request.
    reply.mutate({ id, body }, { onSuccess: () => setBody(text => text.replace(body, '')) })
  }

  if (thread.isClosed) return <ClosedThreadBar thread={thread} />
  return (
    <BottomBar>
      {hint && <Notice tone="warning" icon={Clock} message={hint} />}
      <FormError message={isRetry ? getErrorMessage(reply.error) : lengthError} />
      {quickReplies && body === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.quickReplies}
          contentContainerStyle={styles.quickReplyContent}
        >
          {quickReplies.map(text => (
            <Chip key={text} label={text} onPress={() => setBody(text)} />
          ))}
        </ScrollView>
      )}
      <View style={styles.inputRow}>
        <ReplyInput value={body} onChangeText={setBody} />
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
  quickReplies: { marginHorizontal: -spacing.lg },
  quickReplyContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
})
