import KeyRound from 'lucide-react-native/icons/key-round'
import { useState, type ReactNode } from 'react'

import { BottomSheet, ListRow } from '@/components/ui'
import { accountText } from '@/i18n/account'

import { ChangePasswordForm } from './ChangePasswordForm'

export function ChangePasswordRow({ email }: { email: string }): ReactNode {
  const [isEditing, setIsEditing] = useState(false)
  return (
    <>
      <ListRow
        icon={KeyRound}
        label={accountText.changePassword}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <BottomSheet title={accountText.changePassword} onClose={() => setIsEditing(false)}>
          <ChangePasswordForm email={email} onSaved={() => setIsEditing(false)} />
        </BottomSheet>
      )}
    </>
  )
}
