import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button, EmptyState, Text } from '@/components/ui'
import { usePets } from '@/hooks/api/use-pets'
import { useOutboxState } from '@/hooks/use-outbox'
import { commonText } from '@/i18n/common'
import { outboxText } from '@/i18n/outbox'
import { spacing } from '@/theme'

import { OutboxRow } from './OutboxRow'

/** Lists rejections first, since only they need the user's attention. */
export function OutboxList(): ReactNode {
  const navigation = useNavigation()
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  const entries = useOutboxState(state => state.entries)
  const petNamesById = new Map(usePets().pets?.map(({ id, name }) => [id, name]))

  if (entries.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={outboxText.emptyTitle}
        message={outboxText.emptyMessage}
      >
        <Button label={commonText.done} onPress={() => navigation.goBack()} />
      </EmptyState>
    )
  }
  const rejectedEntries = entries.filter(entry => entry.rejection)
  const waitingEntries = entries.filter(entry => !entry.rejection)
  return (
    <FlashList
      data={[...rejectedEntries, ...waitingEntries]}
      keyExtractor={entry => String(entry.sequence)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={
        waitingEntries.length > 0 ? (
          <Text variant="small" color="onSurfaceVariant" style={styles.explanation}>
            {outboxText.explanation}
          </Text>
        ) : null
      }
      renderItem={({ item }) => (
        <OutboxRow entry={item} petName={petNamesById.get(item.operation.petId) ?? item.petName} />
      )}
    />
  )
}

const styles = StyleSheet.create({ explanation: { paddingBottom: spacing.md } })
