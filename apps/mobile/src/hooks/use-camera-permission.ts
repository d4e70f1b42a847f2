import { useMutation, useQuery } from '@tanstack/react-query'

import { queryKeys } from '@/lib/cache/query-keys'
import { useServices } from '@/providers/ServicesProvider'
import type { PermissionStatus } from '@/services/permissions'
import { showErrorToast } from '@/store/toast-store'

interface CameraPermission {
  permission: PermissionStatus
  requestPermission: () => void
}

/** Rereads the permission when the app returns to the foreground, such as from Settings. */
export function useCameraPermission(): CameraPermission {
  const { scanner } = useServices()
  const { data: permission = 'undetermined', refetch } = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => scanner.getPermission(),
  })
  const request = useMutation({
    mutationFn: () => scanner.requestPermission(),
    onSuccess: () => refetch(),
    onError: error => showErrorToast(error),
  })
  // After a first refusal, Android's status is still undetermined.
  const isRefusedOnce = permission === 'undetermined' && request.data === 'undetermined'
  return {
    permission: isRefusedOnce ? 'denied' : permission,
    requestPermission: () => request.mutate(),
  }
}
