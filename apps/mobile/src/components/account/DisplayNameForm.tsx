import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { FormTextField, SubmitButton } from '@/components/ui'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { accountText } from '@/i18n/account'
import maxLengths from '@/lib/api/max-lengths.json'
import { createTextSchema } from '@/lib/validation'
import { showToast } from '@/store/toast-store'

const formSchema = z.object({
  displayName: createTextSchema(maxLengths.AccountUpdateRequest.displayName).min(
    1,
    accountText.displayNameRequired
  ),
})

interface DisplayNameFormProps {
  displayName: string
  onSaved: () => void
}

export function DisplayNameForm({ displayName, onSaved }: DisplayNameFormProps): ReactNode {
  const updateAccount = useUpdateAccount()
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } })
  const submission = useFormSubmit(form, async values => {
    await updateAccount.mutateAsync(values)
    showToast(accountText.displayNameSaved)
    onSaved()
  })

  return (
    <>
      <FormTextField
        autoFocus
        control={form.control}
        name="displayName"
        label={accountText.displayName}
        hint={accountText.displayNameHint}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton submission={submission} />
    </>
  )
}
