import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'
import { accountText } from '@/i18n/account'
import { useServices } from '@/providers/ServicesProvider'

import { LegalLinks } from './LegalLinks'

export function AccountFooter(): ReactNode {
  const { deviceInfo } = useServices()
  return (
    <View>
      <LegalLinks />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {accountText.appVersion(deviceInfo.appVersion)}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {accountText.placeDataCredit}
      </Text>
    </View>
  )
}
