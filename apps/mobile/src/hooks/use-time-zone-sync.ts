import { useQuery } from '@tanstack/react-query'

import { queryKeys } from '@/lib/cache/query-keys'
import { useServices } from '@/providers/ServicesProvider'

import { useAccount, useUpdateAccount } from './api/use-account'

/**
 * Stores the device's time zone, in which the server schedules reminders. As a query, it runs at
 * start, on reconnect and on each return to the foreground.
 */
export function useTimeZoneSync(): void {
  const { deviceInfo } = useServices()
  const { data: account } = useAccount()
  const updateAccount = useUpdateAccount()
  useQuery({
    queryKey: queryKeys.timeZoneSync,
    queryFn: async () => {
      const timeZone = deviceInfo.getTimeZone()
      if (timeZone && timeZone !== account?.timeZone) await updateAccount.mutateAsync({ timeZone })
      return timeZone
    },
    enabled: account !== undefined,
  })
}
