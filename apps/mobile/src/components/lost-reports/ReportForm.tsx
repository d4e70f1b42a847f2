import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import Megaphone from 'lucide-react-native/icons/megaphone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useRef, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'

import { PetAvatar } from '@/components/pets/PetAvatar'
import { FormScrollView, Notice, ScreenHeader, SubmitButton, Text } from '@/components/ui'
import { useSaveLostReport } from '@/hooks/api/use-lost-reports'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { commonText } from '@/i18n/common'
import { lostReportText } from '@/i18n/lost-reports'
import type { Pet } from '@/lib/api/types'
import {
  buildReportFields,
  buildReportFormValues,
  reportFormSchema,
  type ReportFormValues,
} from '@/lib/lost-reports/form-values'
import { containsContactDetails } from '@/lib/validation'
import { requestConfirmation } from '@/store/confirmation-store'
import { showToast } from '@/store/toast-store'
import { layout } from '@/theme'

import { ReportFormFields } from './ReportFormFields'

export function ReportForm({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  // A snapshot, so that saving a new report does not turn the closing form into an edit.
  const [report] = useState(pet.lostReport)
  const locationRequest = useRef<Promise<unknown>>(null)
  const [isAwaitingLocation, setIsAwaitingLocation] = useState(false)
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: buildReportFormValues(report),
  })
  const { isDirty, dirtyFields } = form.formState
  // A new report gets its location by itself, which is not an edit by the user.
  const { allowLeaving } = useDiscardGuard(
    report ? isDirty : Object.keys(dirtyFields).some(name => name !== 'location')
  )
  const submission = useFormSubmit(form, saveValues)
  const saveReport = useSaveLostReport(pet)
  const isDescriptionPublic = pet.publicFields.includes('lostDescription')

  async function saveValues(values: ReportFormValues): Promise<void> {
    const needsConfirmation =
      isDescriptionPublic &&
      values.description !== report?.description &&
      containsContactDetails(values.description)
    if (needsConfirmation && !(await requestConfirmation(commonText.contactDetailsDialog))) return

    await saveReport.mutateAsync(buildReportFields(values))
    showToast(report ? lostReportText.updated : lostReportText.reported(pet.name))
    allowLeaving()
    // If the user left during the request, goBack would close another screen.
    if (navigation.isFocused()) navigation.goBack()
  }

  /** A position takes seconds to arrive, so an early tap waits for it. */
  async function confirmReport(): Promise<void> {
    if (!form.getValues('location')) {
      setIsAwaitingLocation(true)
      await locationRequest.current
      setIsAwaitingLocation(false)
    }
    if (navigation.isFocused()) submission.submitForm()
  }

  return (
    <>
      <ScreenHeader title={report ? lostReportText.editTitle : lostReportText.createTitle} />
      <FormScrollView
        submitCount={submission.submitCount}
        footer={
          <SubmitButton
            icon={report ? undefined : Megaphone}
            label={report ? commonText.save : lostReportText.confirm}
            submission={{
              ...submission,
              isSubmitting: isAwaitingLocation || submission.isSubmitting,
              submitForm: () => void confirmReport(),
            }}
          />
        }
      >
        <View style={layout.row}>
          <PetAvatar pet={pet} size={56} />
          <View style={layout.fill}>
            <Text variant="title">{lostReportText.heading(pet.name)}</Text>
            <Text variant="small" color="onSurfaceVariant">
              {lostReportText.reassurance}
            </Text>
          </View>
        </View>
        <ReportFormFields
          control={form.control}
          isDescriptionPublic={isDescriptionPublic}
          onLocationRequestStart={request => {
            locationRequest.current = request
          }}
        />
        <Notice icon={ShieldCheck} message={lostReportText.publicSummary(pet.name)} />
      </FormScrollView>
    </>
  )
}
