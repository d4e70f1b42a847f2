import Download from 'lucide-react-native/icons/download'
import Printer from 'lucide-react-native/icons/printer'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, PermissionNotice } from '@/components/ui'
import { artworkText } from '@/i18n/artwork'
import { layout, spacing } from '@/theme'

import type { Artwork, ArtworkAction } from './types'
import { useArtworkExport } from './use-artwork-export'

const ACTIONS: ArtworkAction[] = ['share', 'save', 'print']
const ICONS = { share: Share2, save: Download, print: Printer }

interface ArtworkActionsProps {
  /** An action without artwork has no button. */
  artworkByAction: Partial<Record<ArtworkAction, Artwork>>
  primaryAction?: ArtworkAction
}

export function ArtworkActions({ artworkByAction, primaryAction }: ArtworkActionsProps): ReactNode {
  const { exportArtwork, capture, isSaveDenied } = useArtworkExport()
  return (
    <View style={layout.stack}>
      {isSaveDenied && <PermissionNotice message={artworkText.saveDenied} />}
      <View style={layout.wrap}>
        {ACTIONS.map(action => {
          const artwork = artworkByAction[action]
          if (!artwork) return null
          return (
            <Button
              key={action}
              isCompact
              variant={action === primaryAction ? 'filled' : 'tonal'}
              icon={ICONS[action]}
              label={artworkText.actions[action]}
              isLoading={capture?.action === action}
              onPress={() => exportArtwork(action, artwork)}
              style={styles.button}
            />
          )
        })}
      </View>
      {capture?.renderer}
    </View>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.sm },
})
