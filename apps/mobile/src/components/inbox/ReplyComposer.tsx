import Send from 'lucide-react-native/icons/send'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { BottomBar, FormError, IconButton, TextInput } from '@/components/ui'
import { useSendReply } from '@/hooks/api/use-thread'
import { inboxText } from '@/i18n/inbox'
import { getErrorMessage } from '@/lib/api/errors'
import { generateId } from '@/lib/ids'
import { layout } from '@/theme'

export function ReplyComposer({ threadId }: { threadId: string }): ReactNode {
  const [body, setBody] = useState('')
  const reply = useSendReply(threadId)

  function sendReply(): void {
    if (!body.trim()) return
    // A retry keeps its id, because the failed attempt may have reached the server.
    const id = reply.isError && reply.variables.body === body ? reply.variables.id : generateId()
    reply.mutate({ id, body }, { onSuccess: () => setBody('') })
  }

  return (
    <BottomBar>
      {reply.isError && <FormError message={getErrorMessage(reply.error)} />}
      <View style={layout.row}>
        <TextInput
          aria-label={inboxText.replyPlaceholder}
          placeholder={inboxText.replyPlaceholder}
          value={body}
          onChangeText={setBody}
          style={layout.fill}
        />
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
