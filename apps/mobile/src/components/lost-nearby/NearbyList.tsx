import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'

import { ErrorState, ListEntrance, Skeleton, RetryNotice } from '@/components/ui'
import { useNearbyReports, type NearbyFilter } from '@/hooks/api/use-nearby-reports'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useDistanceUnit } from '@/hooks/use-distance-unit'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { commonText } from '@/i18n/common'
import { layout, spacing } from '@/theme'

import { NearbyEmptyState, type SearchAreaActions } from './NearbyEmptyState'
import { NearbyReportCard } from './NearbyReportCard'

interface NearbyListProps extends SearchAreaActions {
  filter: NearbyFilter
  onRefresh: () => void
}

export function NearbyList({ filter, onRefresh, ...areaActions }: NearbyListProps): ReactNode {
  const navigation = useNavigation()
  const distanceUnit = useDistanceUnit()
  const now = useCurrentTime()
  const query = useNearbyReports(filter)
  const { data: reports, error, refetch, fetchNextPage } = query
  const refreshControl = usePullToRefresh(() => {
    onRefresh()
    return refetch()
  })

  if (error && !reports?.length) return <ErrorState error={error} onRetry={refetch} />
  if (!reports) return <Skeleton shape="thumbnail" count={4} />
  if (reports.length === 0)
    return <NearbyEmptyState filter={filter} refreshControl={refreshControl} {...areaActions} />
  return (
    <>
      {error && (
        <View style={styles.error}>
          <RetryNotice
            error={error}
            onRetry={query.isFetchNextPageError ? fetchNextPage : refetch}
          />
        </View>
      )}
      <FlashList
        data={reports}
        keyExtractor={report => report.publicCode}
        contentContainerStyle={layout.screenPadding}
        refreshControl={refreshControl}
        // The default would insert a new, nearer report above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => {
          if (query.hasNextPage && !error) void fetchNextPage()
        }}
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator aria-label={commonText.loading} /> : null
        }
        renderItem={({ item, index }) => (
          <ListEntrance index={index}>
            <NearbyReportCard
              report={item}
              now={now}
              distanceUnit={distanceUnit}
              onPress={() => navigation.navigate('PublicProfile', { code: item.publicCode })}
            />
          </ListEntrance>
        )}
      />
    </>
  )
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
})
