import { zodResolver } from '@hookform/resolvers/zod'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'

import { FormScrollView, FormTextField, Notice, SubmitButton } from '@/components/ui'
import { useSaveClinic } from '@/hooks/api/use-vet'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { vetText } from '@/i18n/vet'
import { clinicFormSchema } from '@/lib/vet/clinic-form'
import type { VetInfo } from '@/lib/vet/types'
import { showToast } from '@/store/toast-store'

interface ClinicFormProps {
  vetInfo: VetInfo
  onSaved: () => void
}

export function ClinicForm({ vetInfo, onSaved }: ClinicFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(clinicFormSchema),
    defaultValues: { clinicName: vetInfo.clinicName ?? '', clinicPhone: vetInfo.clinicPhone ?? '' },
  })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty)
  const saveClinic = useSaveClinic(vetInfo)
  const submission = useFormSubmit(form, async values => {
    await saveClinic.mutateAsync(values)
    showToast(vetText.clinic.saved)
    allowLeaving()
    onSaved()
  })

  return (
    <FormScrollView
      submitCount={submission.submitCount}
      footer={<SubmitButton submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="clinicName"
        label={vetText.clinic.name}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('clinicPhone')}
      />
      <FormTextField
        control={form.control}
        name="clinicPhone"
        label={vetText.clinic.phone}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={submission.submitForm}
      />
      <Notice icon={Lock} message={vetText.clinic.privacy} />
    </FormScrollView>
  )
}
