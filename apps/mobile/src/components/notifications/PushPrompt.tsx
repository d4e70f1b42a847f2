import Bell from 'lucide-react-native/icons/bell'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button, Card, IconDisc, PermissionNotice, Text } from '@/components/ui'
import { useNotificationSetting } from '@/hooks/use-notification-setting'
import { notificationText } from '@/i18n/notifications'
import { layout } from '@/theme'

/** Gives the reason before the system's permission prompt. */
export function PushPrompt({ explainsDenial = false }: { explainsDenial?: boolean }): ReactNode {
  const { permission, isDisabledOnAccount, setIsEnabled } = useNotificationSetting()

  if (permission === 'denied' && explainsDenial)
    return <PermissionNotice message={notificationText.denied} />
  const isVisible = permission === 'undetermined' || (explainsDenial && isDisabledOnAccount)
  if (!isVisible) return null
  return (
    <Card style={layout.stack}>
      <View style={layout.row}>
        <IconDisc icon={Bell} />
        <View style={layout.fill}>
          <Text variant="subtitle">{notificationText.promptTitle}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {notificationText.promptMessage}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        variant="outlined"
        label={notificationText.allow}
        onPress={() => setIsEnabled(true)}
      />
    </Card>
  )
}
