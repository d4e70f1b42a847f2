import { zodResolver } from '@hookform/resolvers/zod'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Send from 'lucide-react-native/icons/send'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { Button, FormError, FormScrollView, ListGroup, ListRow } from '@/components/ui'
import { useContactOwner, useScanAlert, type PublicProfile } from '@/hooks/api/use-public-profile'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { publicProfileText } from '@/i18n/public-profile'
import { requestDeviceCoordinates } from '@/lib/device-location'
import {
  buildMessageFields,
  contactFormSchema,
  EMPTY_CONTACT_FORM,
  type ContactFormValues,
} from '@/lib/finder/contact-form'
import { useServices } from '@/providers/ServicesProvider'
import { showToast } from '@/store/toast-store'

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
  const { location } = useServices()
  const form = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: EMPTY_CONTACT_FORM,
  })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)
  const { submitForm, isSubmitting, submitCount, formError } = useFormSubmit(form, sendMessage)
  const locationRequest = useMutation({ mutationFn: () => requestDeviceCoordinates(location) })
  const contactOwner = useContactOwner(profile)
  const getMessageId = useIdempotencyKey()
  useScanAlert(profile)

  async function sendMessage(values: ContactFormValues): Promise<void> {
    const { threadToken, message } = await contactOwner.mutateAsync({
      id: getMessageId(values),
      ...buildMessageFields(values),
      ...locationRequest.data,
    })
    if (!locationRequest.isIdle && message.lat === null)
      showToast(publicProfileText.location.sentWithout, 'warning')
    allowLeaving()
    onSent(threadToken)
  }

  function openThread(): void {
    navigation.dispatch(StackActions.push('FinderThread', { threadToken: profile.threadToken }))
  }

  return (
    <FormScrollView
      submitCount={submitCount}
      footer={
        <>
          <FormError message={formError} />
          <Button
            icon={Send}
            label={publicProfileText.contact.send}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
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
      <ContactCard profile={profile} form={form} locationRequest={locationRequest} />
      {profile.source === 'tag' && <ProfileDetails profile={profile} />}
      <ReportProfileButton code={profile.code} />
    </FormScrollView>
  )
}
