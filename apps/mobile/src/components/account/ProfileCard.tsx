import Mail from 'lucide-react-native/icons/mail'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BottomSheet, Card, GradientView, Icon, IconButton, Text } from '@/components/ui'
import { accountText } from '@/i18n/account'
import type { Schemas } from '@/lib/api/types'
import { layout, radii, spacing } from '@/theme'

import { DisplayNameForm } from './DisplayNameForm'

export function ProfileCard({ account }: { account: Schemas['AccountResponse'] }): ReactNode {
  const [isEditing, setIsEditing] = useState(false)
  const [initial] = account.displayName.toUpperCase()
  return (
    <Card isElevated style={[layout.stack, styles.card]}>
      <View style={layout.row}>
        <GradientView aria-hidden style={[layout.center, styles.avatar]}>
          <Text variant="title" color="onBrand" allowFontScaling={false}>
            {initial}
          </Text>
        </GradientView>
        <View style={layout.fill}>
          <Text variant="subtitle">{account.displayName}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {accountText.displayNameHint}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          label={accountText.editDisplayName}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <View style={layout.row}>
        <Icon icon={Mail} color="onSurfaceVariant" />
        <View style={layout.fill}>
          <Text variant="small">{account.email}</Text>
        </View>
      </View>
      {isEditing && (
        <BottomSheet title={accountText.editDisplayName} onClose={() => setIsEditing(false)}>
          <DisplayNameForm displayName={account.displayName} onSaved={() => setIsEditing(false)} />
        </BottomSheet>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xs },
  avatar: { width: 52, height: 52, borderRadius: radii.full },
})
