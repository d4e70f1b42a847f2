import type { ReactNode } from 'react'

import { Button, FormError } from '@/components/ui'
import { commonText } from '@/i18n/common'

interface SaveFooterProps {
  formError: string | undefined
  isSubmitting: boolean
  submitForm: () => void
}

export function SaveFooter({ formError, isSubmitting, submitForm }: SaveFooterProps): ReactNode {
  return (
    <>
      <FormError message={formError} />
      <Button label={commonText.save} isLoading={isSubmitting} onPress={submitForm} />
    </>
  )
}
