import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState, type ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { ArtworkActions } from '@/components/artwork/ArtworkActions'
import { ArtworkPreview } from '@/components/artwork/ArtworkPreview'
import { BottomBar, Notice, SegmentedControl, Text } from '@/components/ui'
import { posterText } from '@/i18n/posters'
import type { PosterContent } from '@/lib/poster-content'
import { layout } from '@/theme'

import { buildPosterArtwork, POSTER_FORMATS, type PosterFormat } from './poster-artwork'

export function PosterPreview({ content }: { content: PosterContent }): ReactNode {
  const [format, setFormat] = useState<PosterFormat>('poster')
  const artwork = buildPosterArtwork(format, content)
  const isPrintable = format === 'poster'
  return (
    <>
      <ScrollView contentContainerStyle={[layout.screenPadding, layout.stack]}>
        <SegmentedControl
          role="tab"
          label={posterText.formatsLabel}
          values={POSTER_FORMATS}
          valueLabels={posterText.formats}
          selectedValue={format}
          onSelect={setFormat}
        />
        <ArtworkPreview artwork={artwork} label={posterText.previewLabels[format]} />
        <Text variant="small" color="onSurfaceVariant" align="center">
          {posterText.hints[format]}
        </Text>
        <Notice tone="success" icon={ShieldCheck} message={posterText.privacyNotice} />
      </ScrollView>
      <BottomBar>
        <ArtworkActions
          artworkByAction={{
            share: artwork,
            save: artwork,
            print: isPrintable ? artwork : undefined,
          }}
          primaryAction={isPrintable ? 'print' : 'share'}
        />
      </BottomBar>
    </>
  )
}
