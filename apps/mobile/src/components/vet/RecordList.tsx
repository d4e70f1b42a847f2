import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Text, useFloatingButtonPadding } from '@/components/ui'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import type { RecordWithStatus } from '@/lib/vet/due-status'
import { spacing } from '@/theme'

import { RecordCard } from './RecordCard'
import { RecordSheet } from './RecordSheet'

/** A string is the heading of a year. */
type ListItem = string | RecordWithStatus

interface RecordListProps {
  records: RecordWithStatus[]
  header: ReactElement | undefined
  emptyState: ReactElement
  onRefresh: () => Promise<unknown>
}

function insertYearHeadings(records: RecordWithStatus[]): ListItem[] {
  return records.flatMap((item, index) => {
    const year = item.record.date.slice(0, 4)
    return records[index - 1]?.record.date.startsWith(year) ? [item] : [year, item]
  })
}

export function RecordList({ records, header, emptyState, onRefresh }: RecordListProps): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh)
  const buttonPadding = useFloatingButtonPadding()
  const items = useMemo(() => insertYearHeadings(records), [records])
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const selectedItem = records.find(({ record }) => record.id === selectedId)

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => (typeof item === 'string' ? item : item.record.id)}
        getItemType={item => typeof item}
        // Otherwise a new record is inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, buttonPadding]}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.year}>
              {item}
            </Text>
          ) : (
            <RecordCard {...item} onSelect={setSelectedId} />
          )
        }
      />
      {selectedItem && <RecordSheet {...selectedItem} onClose={() => setSelectedId(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  year: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
})
