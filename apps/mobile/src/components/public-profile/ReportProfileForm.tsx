import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { Chip, Field, FormTextField, SubmitButton, Text } from '@/components/ui'
import { useReportProfile } from '@/hooks/api/use-public-profile'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { useIdempotencyKey } from '@/hooks/use-idempotency-key'
import { publicProfileText } from '@/i18n/public-profile'
import maxLengths from '@/lib/api/max-lengths.json'
import { createTextSchema } from '@/lib/validation'
import { showToast } from '@/store/toast-store'
import { layout } from '@/theme'

const REASONS = ['scam', 'offensive', 'personal_details', 'other'] as const
const reportText = publicProfileText.report
const reportSchema = z.object({
  reason: z.enum(REASONS, reportText.reasonRequired),
  details: createTextSchema(maxLengths.ProfileReportCreateRequest.details),
})

interface ReportProfileFormProps {
  code: string
  onSent: () => void
}

export function ReportProfileForm({ code, onSent }: ReportProfileFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { details: '' } })
  const { field, fieldState } = useController({ control: form.control, name: 'reason' })
  const report = useReportProfile(code)
  const getReportId = useIdempotencyKey()
  const submission = useFormSubmit(form, async values => {
    await report.mutateAsync({
      ...values,
      id: getReportId(values),
      details: values.details || null,
    })
    showToast(reportText.sent)
    onSent()
  })

  return (
    <>
      <Text variant="small" color="onSurfaceVariant">
        {reportText.explanation}
      </Text>
      <Field label={reportText.reason} error={fieldState.error?.message}>
        <View role="radiogroup" aria-label={reportText.reason} style={layout.wrap}>
          {REASONS.map(reason => (
            <Chip
              key={reason}
              role="radio"
              label={reportText.reasons[reason]}
              isSelected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </View>
      </Field>
      <FormTextField multiline control={form.control} name="details" label={reportText.details} />
      <SubmitButton submission={submission} label={reportText.send} />
    </>
  )
}
