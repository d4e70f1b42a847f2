import Eye from 'lucide-react-native/icons/eye'
import Mail from 'lucide-react-native/icons/mail'
import Navigation from 'lucide-react-native/icons/navigation'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'

import { inboxText } from '@/i18n/inbox'
import type { DistanceUnit } from '@/lib/distance'
import { formatDay, formatTime } from '@/lib/messaging/message-text'
import type { Message } from '@/lib/messaging/threads'
import { parseSharedContact } from '@/lib/messaging/shared-contact'
import {
  buildDirectionsUrl,
  describeOffset,
  formatCoordinates,
} from '@/lib/messaging/shared-location'
import type { Coordinates } from '@/services/location'

import { AttachmentCard } from './AttachmentCard'

/** The point from which the owner's thread measures shared locations. */
export interface DistanceOrigin {
  point: Coordinates
  unit: DistanceUnit
}

interface AttachmentProps {
  message: Message
  isOwn: boolean
}

export function SightingCard({
  message: { seenAt, seenLocation },
}: {
  message: Message
}): ReactNode {
  if (!seenAt && !seenLocation) return null
  const { title, titleWithTime, onDay } = inboxText.sighting
  return (
    <AttachmentCard
      icon={Eye}
      title={seenAt ? titleWithTime(formatDay(seenAt, onDay), formatTime(seenAt)) : title}
      description={seenLocation}
    />
  )
}

export function LocationCard({
  message: { lat, lng },
  isOwn,
  origin,
}: AttachmentProps & { origin: DistanceOrigin | undefined }): ReactNode {
  if (lat === null || lng === null) return null
  const point = { lat, lng }
  const { directions, shared } = inboxText.location
  return (
    <AttachmentCard
      icon={Navigation}
      title={formatCoordinates(point)}
      description={origin ? describeOffset(origin.point, point, origin.unit) : shared}
      action={
        isOwn ? undefined : { label: directions, url: buildDirectionsUrl(point, Platform.OS) }
      }
    />
  )
}

export function ContactCard({ message: { contactShared }, isOwn }: AttachmentProps): ReactNode {
  if (!contactShared) return null
  const { type, url } = parseSharedContact(contactShared)
  const { action, warning } = inboxText.contact[type]
  return (
    <AttachmentCard
      icon={type === 'phone' ? Phone : Mail}
      title={contactShared}
      description={isOwn ? null : warning}
      action={isOwn || !url ? undefined : { label: action, url }}
    />
  )
}
