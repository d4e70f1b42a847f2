import Copy from 'lucide-react-native/icons/copy'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, Text } from '@/components/ui'
import { inboxText } from '@/i18n/inbox'
import { layout } from '@/theme'

import { useExternalActions } from './use-external-actions'

export function PrivateLink({ url }: { url: string }): ReactNode {
  const { copyText, shareText } = useExternalActions()
  const { hint, copy, share } = inboxText.privateLink
  return (
    <View style={layout.tightStack}>
      <Text variant="small" color="onSurfaceVariant">
        {hint}
      </Text>
      <View style={layout.wrap}>
        <Button
          isCompact
          variant="tonal"
          icon={Copy}
          label={copy}
          onPress={() => copyText(url)}
          style={styles.button}
        />
        <Button
          isCompact
          variant="tonal"
          icon={Share2}
          label={share}
          onPress={() => shareText(url)}
          style={styles.button}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
