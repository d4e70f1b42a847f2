import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ArtworkText } from '@/components/artwork/ArtworkText'
import { MM } from '@/components/artwork/tokens'
import { petText } from '@/i18n/pets'
import type { PosterContent } from '@/lib/poster-content'

import { Headline } from './Headline'
import { PetSummary } from './PetSummary'
import { PhotoWithCode } from './PhotoWithCode'
import { TearOffTabs } from './TearOffTabs'

export function Poster({ content }: { content: PosterContent }): ReactNode {
  return (
    <View style={styles.page}>
      <Headline text={content.headline} sizeMm={29} />
      <PhotoWithCode content={content} qrSizeMm={44} />
      <PetSummary content={content} nameSizeMm={16} />
      {content.description && (
        <ArtworkText sizeMm={5.5} lineCount={4}>
          {content.description}
        </ArtworkText>
      )}
      {content.medicalAlert && (
        <ArtworkText sizeMm={4.5} lineCount={2} weight="bold">
          {`${petText.medicalAlert} ${content.medicalAlert}`}
        </ArtworkText>
      )}
      <TearOffTabs content={content} />
    </View>
  )
}

const styles = StyleSheet.create({ page: { flex: 1, gap: 3 * MM } })
