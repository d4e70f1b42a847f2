import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'

import { LocationPicker } from '@/components/places/LocationPicker'
import { RadiusSlider } from '@/components/places/RadiusSlider'
import { FormTextField } from '@/components/ui'
import { lostReportText } from '@/i18n/lost-reports'
import type { ReportFormValues } from '@/lib/lost-reports/form-values'

import { LastSeenField } from './LastSeenField'

interface ReportFormFieldsProps {
  control: Control<ReportFormValues>
  isDescriptionPublic: boolean
  onLocationRequestStart: (request: Promise<unknown>) => void
}

export function ReportFormFields({
  control,
  isDescriptionPublic,
  onLocationRequestStart,
}: ReportFormFieldsProps): ReactNode {
  const lastSeenAt = useController({ control, name: 'lastSeenAt' })
  const location = useController({ control, name: 'location' })
  const radiusKm = useController({ control, name: 'radiusKm' })
  const isSavedDeviceLocation =
    location.field.value?.source === 'device' && !location.fieldState.isDirty
  return (
    <>
      <LastSeenField
        label={lostReportText.lastSeen}
        value={lastSeenAt.field.value}
        error={lastSeenAt.fieldState.error?.message}
        onChange={lastSeenAt.field.onChange}
      />
      <LocationPicker
        requestsLocationOnMount
        label={lostReportText.where}
        hint={
          isSavedDeviceLocation ? lostReportText.savedLocationHint : lostReportText.locationHint
        }
        value={location.field.value}
        error={location.fieldState.error?.message}
        onChange={location.field.onChange}
        onRequestStart={onLocationRequestStart}
      />
      <RadiusSlider
        label={lostReportText.radius}
        value={radiusKm.field.value}
        onChange={radiusKm.field.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={lostReportText.description}
        placeholder={lostReportText.descriptionPlaceholder}
        hint={
          isDescriptionPublic
            ? lostReportText.publicDescriptionHint
            : lostReportText.hiddenDescriptionHint
        }
      />
    </>
  )
}
