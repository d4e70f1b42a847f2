import Ruler from 'lucide-react-native/icons/ruler'
import { useState, type ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'

import { RadiusSlider } from '@/components/places/RadiusSlider'
import { BottomSheet, ListRow, SubmitButton } from '@/components/ui'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { accountText } from '@/i18n/account'
import type { Schemas } from '@/lib/api/types'
import { formatDistance, type RadiusKm } from '@/lib/distance'
import { showToast } from '@/store/toast-store'

interface AlertRadiusFormProps {
  alertRadiusKm: RadiusKm
  onSaved: () => void
}

function AlertRadiusForm({ alertRadiusKm, onSaved }: AlertRadiusFormProps): ReactNode {
  const updateAccount = useUpdateAccount()
  const form = useForm({ defaultValues: { alertRadiusKm } })
  const { field } = useController({ control: form.control, name: 'alertRadiusKm' })
  const submission = useFormSubmit(form, async values => {
    await updateAccount.mutateAsync(values)
    showToast(accountText.alertRadiusSaved)
    onSaved()
  })

  return (
    <>
      <RadiusSlider
        label={accountText.alertRadiusQuestion}
        value={field.value}
        onChange={field.onChange}
      />
      <SubmitButton submission={submission} />
    </>
  )
}

export function AlertRadiusRow({ account }: { account: Schemas['AccountResponse'] }): ReactNode {
  const [isEditing, setIsEditing] = useState(false)
  const { alertRadiusKm, distanceUnit } = account
  return (
    <>
      <ListRow
        icon={Ruler}
        label={accountText.alertRadius}
        value={formatDistance(alertRadiusKm, distanceUnit)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet title={accountText.alertRadius} onClose={() => setIsEditing(false)}>
          <AlertRadiusForm alertRadiusKm={alertRadiusKm} onSaved={() => setIsEditing(false)} />
        </BottomSheet>
      )}
    </>
  )
}
