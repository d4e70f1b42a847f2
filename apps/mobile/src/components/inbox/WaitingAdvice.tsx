import Check from 'lucide-react-native/icons/check'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, Icon, Notice, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import type { FinderThread } from '@/lib/messages'
import { layout, spacing } from '@/theme'

import { PrivateLink } from './PrivateLink'

export function WaitingAdvice({ thread }: { thread: FinderThread }): ReactNode {
  const { sentTitle, sentMessage, title, listAdvice } = inboxText.waiting
  return (
    <View style={[layout.stack, styles.container]}>
      {!thread.messages.at(-1)?.isQuarantined && (
        <Notice tone="success" icon={ShieldCheck} title={sentTitle} message={sentMessage} />
      )}
      <Card style={layout.stack}>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        {listAdvice(thread.petName, thread.species).map(advice => (
          <View key={advice} style={styles.advice}>
            <Icon icon={Check} color="success" />
            <Text variant="small" style={layout.fill}>
              {advice}
            </Text>
          </View>
        ))}
        <PrivateLink url={thread.url} />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  advice: { flexDirection: 'row', gap: spacing.sm },
})
