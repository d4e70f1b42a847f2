import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import type { FormSubmission } from '@/hooks/use-form-submit'
import { commonText } from '@/i18n/common'

import { Button } from './Button'
import { FormError } from './FormError'

interface SubmitButtonProps {
  submission: FormSubmission
  label?: string
  icon?: LucideIcon
}

/** A form's main button, below the error of its last submit. */
export function SubmitButton({
  submission: { formError, isSubmitting, submitForm },
  label = commonText.save,
  icon,
}: SubmitButtonProps): ReactNode {
  return (
    <>
      <FormError message={formError} />
      <Button icon={icon} label={label} isLoading={isSubmitting} onPress={submitForm} />
    </>
  )
}
