import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, Icon, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import type { FinderThread } from '@/lib/messaging/threads'
import { layout, spacing } from '@/theme'

import { PrivateLink } from './PrivateLink'

export function WaitingAdvice({ thread }: { thread: FinderThread }): ReactNode {
  const { title, listAdvice } = inboxText.waiting
  return (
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
  )
}

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', gap: spacing.sm },
})
