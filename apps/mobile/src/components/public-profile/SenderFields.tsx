import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'

import { FormTextField } from '@/components/ui'
import { publicProfileText } from '@/i18n/public-profile'
import { CONTACT_INPUT_PROPS, type ContactFormValues } from '@/lib/finder/contact-form'

export function SenderFields({ control }: { control: Control<ContactFormValues> }): ReactNode {
  const { senderName, contactShared, contactHint } = publicProfileText.contact
  return (
    <>
      <FormTextField
        control={control}
        name="senderName"
        label={senderName}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <FormTextField
        control={control}
        name="contactShared"
        label={contactShared}
        hint={contactHint}
        {...CONTACT_INPUT_PROPS}
      />
    </>
  )
}
