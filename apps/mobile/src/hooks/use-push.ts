import { useMutation, useQuery } from '@tanstack/react-query'

import { queryKeys } from '@/lib/cache/query-keys'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'
import type { PermissionStatus } from '@/services/permissions'

interface PushPermission {
  status: PermissionStatus | undefined
  requestPermission: () => void
}

/** The status is read again on each return to the foreground, such as from Settings. */
export function usePushPermission(): PushPermission {
  const { push } = useServices()
  const query = useQuery({ queryKey: queryKeys.pushPermission, queryFn: push.getPermission })
  const request = useMutation({
    mutationFn: push.requestPermission,
    onSettled: () => query.refetch(),
  })
  return { status: query.data, requestPermission: () => request.mutate() }
}

/** Registers this device once permission is granted. A failure repeats on reconnect or foreground. */
export function usePushRegistration(): void {
  const { push } = useServices()
  const { api } = useSession()
  const { status } = usePushPermission()
  useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () => {
      const pushToken = await push.getPushToken()
      await api.PUT('/account/push-token', { body: { pushToken } })
      return pushToken
    },
    enabled: status === 'granted',
    staleTime: Infinity,
  })
}
