import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PressableScale, Text } from '@/components/ui'
import { accountText } from '@/i18n/account'
import { useServices } from '@/providers/ServicesProvider'
import { showErrorToast } from '@/store/toast-store'
import { layout, spacing, TOUCH_TARGET_SIZE } from '@/theme'

const LABELS_BY_PATH = { '/terms': accountText.termsOfUse, '/privacy': accountText.privacyNotice }

export function LegalLinks(): ReactNode {
  const { http, links } = useServices()
  return (
    <View style={[layout.wrap, layout.center]}>
      {Object.entries(LABELS_BY_PATH).map(([path, label]) => (
        <PressableScale
          key={path}
          role="link"
          onPress={() => void links.openInBrowser(http.baseUrl + path).catch(showErrorToast)}
          style={[layout.center, styles.link]}
        >
          <Text variant="label" color="primary">
            {label}
          </Text>
        </PressableScale>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.sm },
})
