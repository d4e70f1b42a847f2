import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import { useState, type ReactNode } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { Chip, ChipScroller, Notice, PermissionNotice, TextInput } from '@/components/ui'
import { useLocationSharing, type LocationSharing } from '@/hooks/use-location-sharing'
import { inboxText } from '@/i18n/inbox'
import { publicProfileText } from '@/i18n/public-profile'
import { CONTACT_INPUT_PROPS } from '@/lib/finder/contact-form'
import type { FinderThread, Message } from '@/lib/messaging/threads'

import { ReplyComposer } from './ReplyComposer'

const followUpText = inboxText.followUp
const locationText = publicProfileText.location

function LocationFailure({ location }: { location: LocationSharing }): ReactNode {
  if (location.isDenied) return <PermissionNotice message={locationText.permissionDenied} />
  if (location.isOn || !location.statusText) return null
  return <Notice tone="warning" icon={MapPin} message={location.statusText} />
}

/** Lets a finder attach their location and contact details to a follow-up message. */
export function FinderComposer({ thread }: { thread: FinderThread }): ReactNode {
  const location = useLocationSharing()
  // A small phone has no room for a notice between the header and the keyboard.
  const showsNotices = useKeyboardState(state => !state.isVisible)
  // Null while the contact input is hidden.
  const [contactText, setContactText] = useState<string | null>(null)
  const contactShared = contactText?.trim() || undefined
  const defaultBody = contactShared
    ? followUpText.contactBody
    : location.coordinates && followUpText.locationBody

  function clearAttachments(message: Message): void {
    location.completeSharing(message)
    if (message.contactShared) setContactText(null)
  }

  return (
    <ReplyComposer
      thread={thread}
      attachments={{ ...location.coordinates, contactShared, body: defaultBody }}
      onSent={clearAttachments}
    >
      {showsNotices && thread.remainingMessageCount === 1 && (
        <Notice tone="warning" icon={Clock} message={followUpText.lastMessageHint} />
      )}
      {showsNotices && <LocationFailure location={location} />}
      <ChipScroller>
        <Chip
          role="checkbox"
          icon={MapPin}
          label={(location.isOn && location.statusText) || followUpText.addLocation}
          isSelected={location.isOn}
          onPress={() => location.setIsOn(!location.isOn)}
        />
        <Chip
          role="checkbox"
          icon={Phone}
          label={followUpText.addContact}
          isSelected={contactText !== null}
          onPress={() => setContactText(contactText === null ? '' : null)}
        />
      </ChipScroller>
      {contactText !== null && (
        <TextInput
          autoFocus
          aria-label={followUpText.contactLabel}
          placeholder={followUpText.contactLabel}
          value={contactText}
          onChangeText={setContactText}
          {...CONTACT_INPUT_PROPS}
        />
      )}
    </ReplyComposer>
  )
}
