import Info from 'lucide-react-native/icons/info'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { commonText } from '@/i18n/common'
import { useServices } from '@/providers/ServicesProvider'
import { showErrorToast } from '@/store/toast-store'
import { layout } from '@/theme'

import { Button } from './Button'
import { Notice } from './Notice'

/** `message` says why the permission is needed and how to go on without it. */
export function PermissionNotice({ message }: { message: string }): ReactNode {
  const { links } = useServices()
  return (
    <View style={layout.tightStack}>
      <Notice icon={Info} tone="warning" message={message} />
      <Button
        isCompact
        variant="outlined"
        icon={Settings}
        label={commonText.openSettings}
        onPress={() => void links.openSettings().catch(showErrorToast)}
      />
    </View>
  )
}
