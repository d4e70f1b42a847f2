import { useRef } from 'react'
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'
import { Keyboard } from 'react-native'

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
  // Two taps can arrive before the render that sets `isSubmitting`.
  const isSubmitPending = useRef(false)

  function showSubmitError(error: unknown): void {
    haptics.playEffect('error')
    const serverFields = (error instanceof ApiError && error.body.fields) || {}
    const fieldErrors = Object.entries(serverFields).filter(([name]) => name in form.getValues())
    for (const [name, message] of fieldErrors) form.setError(name as FieldPath<Values>, { message })
    if (fieldErrors.length > 0) return
    // The keyboard may cover an error at the end of the form.
    Keyboard.dismiss()
    form.setError('root', { message: getErrorMessage(error) })
  }

  function submitForm(): void {
    if (isSubmitPending.current) return
    isSubmitPending.current = true
    const validateAndSubmit = form.handleSubmit(
      values => onSubmit(values).catch(showSubmitError),
      () => haptics.playEffect('error')
    )
    void validateAndSubmit().finally(() => {
      isSubmitPending.current = false
    })
  }

  return { submitForm, isSubmitting, submitCount, formError: errors.root?.message }
}
