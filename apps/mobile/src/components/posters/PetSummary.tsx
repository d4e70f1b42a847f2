import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ArtworkText } from '@/components/artwork/ArtworkText'
import { MM } from '@/components/artwork/tokens'
import { posterText } from '@/i18n/posters'
import type { PosterContent } from '@/lib/poster-content'

interface PetSummaryProps {
  content: PosterContent
  /** The name's font size, from which the other sizes follow. */
  nameSizeMm: number
}

export function PetSummary({ content, nameSizeMm }: PetSummaryProps): ReactNode {
  const detailSizeMm = nameSizeMm * 0.36
  return (
    <View style={{ gap: nameSizeMm * 0.12 * MM }}>
      <View>
        <ArtworkText sizeMm={nameSizeMm} weight="bold">
          {content.name}
        </ArtworkText>
        {content.details !== '' && (
          <ArtworkText sizeMm={detailSizeMm} lineCount={1.4}>
            {content.details}
          </ArtworkText>
        )}
      </View>
      <View>
        {content.area && (
          <ArtworkText sizeMm={nameSizeMm * 0.52} weight="bold" color="error">
            {posterText.lastSeenNear(content.area)}
          </ArtworkText>
        )}
        <ArtworkText sizeMm={detailSizeMm} weight="bold">
          {posterText.missingSince(content.lastSeenDate)}
        </ArtworkText>
      </View>
    </View>
  )
}
