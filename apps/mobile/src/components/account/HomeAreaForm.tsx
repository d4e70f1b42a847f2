import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'

import { LocationPicker } from '@/components/places/LocationPicker'
import { Notice, SubmitButton, Text } from '@/components/ui'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { usePushPermission } from '@/hooks/use-push'
import { accountText } from '@/i18n/account'
import { commonText } from '@/i18n/common'
import type { SelectedLocation } from '@/lib/device-location'
import { showToast } from '@/store/toast-store'

interface HomeAreaFormProps {
  /** True if saving also turns the alerts on. */
  isOptIn: boolean
  onSaved: () => void
}

export function HomeAreaForm({ isOptIn, onSaved }: HomeAreaFormProps): ReactNode {
  const updateAccount = useUpdateAccount()
  const pushPermission = usePushPermission()
  const form = useForm<{ home: SelectedLocation | null }>({ defaultValues: { home: null } })
  const { field, fieldState } = useController({
    control: form.control,
    name: 'home',
    rules: { required: accountText.homeAreaRequired },
  })
  const submission = useFormSubmit(form, async ({ home }) => {
    await updateAccount.mutateAsync({
      lostAlertsEnabled: true,
      homeLat: home?.lat,
      homeLng: home?.lng,
    })
    if (pushPermission.status === 'undetermined') pushPermission.requestPermission()
    showToast(accountText.homeAreaSaved)
    onSaved()
  })

  return (
    <>
      <Text color="onSurfaceVariant">{accountText.lostAlertsIntro}</Text>
      <LocationPicker
        label={accountText.homeAreaQuestion}
        error={fieldState.error?.message}
        value={field.value}
        onChange={field.onChange}
      />
      <Notice icon={ShieldCheck} tone="success" message={accountText.homeAreaPrivacy} />
      <SubmitButton
        submission={submission}
        label={isOptIn ? accountText.enableLostAlerts : commonText.save}
      />
    </>
  )
}
