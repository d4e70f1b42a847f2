import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MM } from '@/components/artwork/tokens'
import type { PosterContent } from '@/lib/poster-content'

import { Headline } from './Headline'
import { PetSummary } from './PetSummary'
import { PhotoWithCode } from './PhotoWithCode'

export const SOCIAL_IMAGE_SIZE = { width: 120 * MM, height: 120 * MM }

export function SocialImage({ content }: { content: PosterContent }): ReactNode {
  return (
    <View style={styles.image}>
      <Headline text={content.headline} sizeMm={13} />
      <PhotoWithCode content={content} qrSizeMm={30} />
      <PetSummary content={content} nameSizeMm={9.5} />
    </View>
  )
}

const styles = StyleSheet.create({ image: { flex: 1, padding: 4 * MM, gap: 2.5 * MM } })
