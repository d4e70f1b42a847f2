import LocateOff from 'lucide-react-native/icons/locate-off'
import type { ReactNode } from 'react'

import { Notice, PermissionNotice } from '@/components/ui'
import { useAnnouncement } from '@/hooks/use-announcement'
import { placesText } from '@/i18n/places'
import { PermissionDeniedError } from '@/services/permissions'

export function LocationErrorNotice({ error }: { error: Error }): ReactNode {
  const isDenied = error instanceof PermissionDeniedError
  const message = isDenied ? placesText.permissionDenied : placesText.locationUnavailable
  useAnnouncement(message)

  if (isDenied) return <PermissionNotice message={message} />
  return <Notice icon={LocateOff} tone="warning" message={message} />
}
