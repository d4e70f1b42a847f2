import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'

import { LastSeenField } from '@/components/lost-reports/LastSeenField'
import { FormTextField } from '@/components/ui'
import { publicProfileText } from '@/i18n/public-profile'
import type { ContactFormValues } from '@/lib/finder/contact-form'

export function SightingFields({ control }: { control: Control<ContactFormValues> }): ReactNode {
  const { when, where, wherePlaceholder } = publicProfileText.sighting
  const { field, fieldState } = useController({ control, name: 'seenAt' })
  return (
    <>
      <LastSeenField
        label={when}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="seenLocation"
        label={where}
        placeholder={wherePlaceholder}
        autoComplete="off"
      />
    </>
  )
}
