import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'

import { ApiError, getErrorMessage } from '@/lib/api/errors'
import { useServices } from '@/providers/ServicesProvider'

export interface FormSubmission {
  submitForm: () => void
  isSubmitting: boolean
  submitCount: number
  /** The failure of `onSubmit`, unless it is shown under one of the fields. */
  formError: string | undefined
}

/** Validates and submits `form`. A failure keeps the values and is shown where it belongs. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>
): FormSubmission {
  const { haptics } = useServices()
  const { isSubmitting, submitCount, errors } = form.formState

  function showSubmitError(error: unknown): void {
    haptics.playEffect('error')
    const serverFields = (error instanceof ApiError && error.body.fields) || {}
    const fieldErrors = Object.entries(serverFields).filter(([name]) => name in form.getValues())
    for (const [name, message] of fieldErrors) form.setError(name as FieldPath<Values>, { message })
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) })
  }

  function submitForm(): void {
    if (isSubmitting) return
    void form.handleSubmit(
      values => onSubmit(values).catch(showSubmitError),
      () => haptics.playEffect('error')
    )()
  }

  return { submitForm, isSubmitting, submitCount, formError: errors.root?.message }
}
