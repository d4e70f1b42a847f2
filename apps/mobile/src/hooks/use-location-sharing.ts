import { useMutation } from '@tanstack/react-query'

import { publicProfileText } from '@/i18n/public-profile'
import { requestDeviceCoordinates } from '@/lib/device-location'
import type { Message } from '@/lib/messaging/threads'
import { useServices } from '@/providers/ServicesProvider'
import type { Coordinates } from '@/services/location'
import { PermissionDeniedError } from '@/services/permissions'
import { showToast } from '@/store/toast-store'

import { useAnnouncement } from './use-announcement'

export interface LocationSharing {
  /** False after a failure, so that one tap retries. */
  isOn: boolean
  isDenied: boolean
  statusText: string | undefined
  coordinates: Coordinates | undefined
  setIsOn: (isOn: boolean) => void
  /** Turns sharing off, with a warning if `sentMessage` lacks the requested position. */
  completeSharing: (sentMessage: Message) => void
}

/** The position that a finder opts to send. A message never waits for it. */
export function useLocationSharing(): LocationSharing {
  const { location } = useServices()
  const request = useMutation({ mutationFn: () => requestDeviceCoordinates(location) })
  const { statuses, sentWithout } = publicProfileText.location
  const statusText = statuses[request.status]
  useAnnouncement(statusText)

  return {
    isOn: request.isPending || request.isSuccess,
    isDenied: request.error instanceof PermissionDeniedError,
    statusText,
    coordinates: request.data,
    setIsOn: isOn => (isOn ? request.mutate() : request.reset()),
    completeSharing: sentMessage => {
      if (!request.isIdle && sentMessage.lat === null) showToast(sentWithout, 'warning')
      request.reset()
    },
  }
}
