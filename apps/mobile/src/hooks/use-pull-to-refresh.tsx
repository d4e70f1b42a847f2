import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useAppTheme } from '@/theme'

/** Returns a refresh control that spins only for the user's pull, not for background refetches. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>
): ReactElement<RefreshControlProps> {
  const { colors } = useAppTheme()
  const refresh = useMutation({ mutationFn: () => refetch() })
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  )
}
