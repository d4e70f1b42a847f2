import Copy from 'lucide-react-native/icons/copy'
import ImageIcon from 'lucide-react-native/icons/image'
import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'

import { useArtworkExport } from '@/components/artwork/use-artwork-export'
import { BottomSheet, ListGroup, ListRow } from '@/components/ui'
import { posterText } from '@/i18n/posters'
import type { PosterContent } from '@/lib/poster-content'
import { useServices } from '@/providers/ServicesProvider'
import { showErrorToast, showToast } from '@/store/toast-store'

import { buildPosterArtwork } from './poster-artwork'

interface ShareReportSheetProps {
  content: PosterContent
  onClose: () => void
}

/** Stays open after each action, since a report is usually sent to several places. */
export function ShareReportSheet({ content, onClose }: ShareReportSheetProps): ReactNode {
  const { sharing } = useServices()
  const { exportArtwork, capture } = useArtworkExport()
  const message = posterText.shareMessage(content.name, content.area, content.link.url)

  async function copyLink(): Promise<void> {
    await sharing.copyText(content.link.url)
    showToast(posterText.linkCopied)
  }

  return (
    <BottomSheet title={posterText.shareTitle} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon={Link}
          label={posterText.shareLink}
          description={posterText.shareLinkHint}
          onPress={() => void sharing.shareText(message).catch(showErrorToast)}
        />
        <ListRow
          icon={ImageIcon}
          label={posterText.shareImage}
          description={posterText.shareImageHint}
          isLoading={capture !== null}
          onPress={() => exportArtwork('share', buildPosterArtwork('social', content))}
        />
        <ListRow
          icon={Copy}
          label={posterText.copyLink}
          accessory={null}
          onPress={() => void copyLink().catch(showErrorToast)}
        />
      </ListGroup>
      {capture?.renderer}
    </BottomSheet>
  )
}
