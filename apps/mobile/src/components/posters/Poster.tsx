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
    <>
      <View style={styles.body}>
        <Headline text={content.headline} sizeMm={26} />
        <PhotoWithCode content={content} qrSizeMm={44} />
        <PetSummary content={content} nameSizeMm={15} />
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
      </View>
      <TearOffTabs content={content} />
    </>
  )
}

const styles = StyleSheet.create({ body: { flex: 1, padding: 3 * MM, gap: 3 * MM } })
