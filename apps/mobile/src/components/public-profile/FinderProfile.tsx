import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Send from 'lucide-react-native/icons/send'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { FormScrollView, ListGroup, ListRow, SubmitButton } from '@/components/ui'
import { useContactOwner, useScanAlert, type PublicProfile } from '@/hooks/api/use-public-profile'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { useLocationSharing } from '@/hooks/use-location-sharing'
import { publicProfileText } from '@/i18n/public-profile'
import {
  buildMessageFields,
  contactFormSchema,
  EMPTY_CONTACT_FORM,
  type ContactFormValues,
} from '@/lib/finder/contact-form'

import { ContactCard } from './ContactCard'
import { ProfileDetails } from './ProfileDetails'
import { ProfileSummary } from './ProfileSummary'
import { ReportProfileButton } from './ReportProfileButton'

interface FinderProfileProps {
  profile: PublicProfile
  onSent: (threadToken: string) => void
}

/** The profile of someone else's pet, with the form that contacts its owner. */
export function FinderProfile({ profile, onSent }: FinderProfileProps): ReactNode {
  const navigation = useNavigation()
  const location = useLocationSharing()
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: EMPTY_CONTACT_FORM,
  })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)
  const submission = useFormSubmit(form, sendMessage)
  const contactOwner = useContactOwner(profile)
  const getMessageId = useIdempotencyKey()
  useScanAlert(profile)

  async function sendMessage(values: ContactFormValues): Promise<void> {
    const { threadToken, message } = await contactOwner.mutateAsync({
      id: getMessageId(values),
      ...buildMessageFields(values),
      ...location.coordinates,
    })
    location.completeSharing(message)
    allowLeaving()
    onSent(threadToken)
  }

  function openThread(): void {
    navigation.dispatch(StackActions.push('FinderThread', { threadToken: profile.threadToken }))
  }

  return (
    <FormScrollView
      submitCount={submission.submitCount}
      footer={
        <SubmitButton submission={submission} icon={Send} label={publicProfileText.contact.send} />
      }
    >
      <ProfileSummary profile={profile} />
      {profile.threadToken && (
        <ListGroup>
          <ListRow
            icon={MessageCircle}
            label={publicProfileText.openConversation}
            description={publicProfileText.conversationHint}
            onPress={openThread}
          />
        </ListGroup>
      )}
      {/* A neighbour first needs to recognize the pet. Whoever scanned its tag already has it. */}
      {profile.source === 'listing' && <ProfileDetails profile={profile} />}
      <ContactCard profile={profile} form={form} location={location} />
      {profile.source === 'tag' && <ProfileDetails profile={profile} />}
      <ReportProfileButton code={profile.code} />
    </FormScrollView>
  )
}
