import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ArtworkPhoto } from '@/components/artwork/ArtworkPhoto'
import { ArtworkText } from '@/components/artwork/ArtworkText'
import { PrintedCode } from '@/components/artwork/PrintedCode'
import { CUT_LINE_STYLE, MM } from '@/components/artwork/tokens'
import { tagText } from '@/i18n/tags'
import type { Pet, Schemas } from '@/lib/api/types'

export function CarrierCard({ pet, tag }: { pet: Pet; tag: Schemas['QrTagResponse'] }): ReactNode {
  return (
    <View style={styles.card}>
      <ArtworkPhoto pet={pet} iconSizeMm={32} />
      <View style={styles.text}>
        <ArtworkText sizeMm={10} lineCount={2} weight="bold">
          {tagText.carrierCard.greeting(pet.name)}
        </ArtworkText>
        <ArtworkText sizeMm={5.5} weight="bold" color="primary">
          {tagText.carrierCard.callToScan}
        </ArtworkText>
        <ArtworkText sizeMm={4} lineCount={3}>
          {tagText.carrierCard.instructions}
        </ArtworkText>
      </View>
      <PrintedCode link={tag} sizeMm={48} />
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    ...CUT_LINE_STYLE,
    flexDirection: 'row',
    height: 70 * MM,
    padding: 4 * MM,
    borderRadius: 6 * MM,
  },
  text: { width: 74 * MM, paddingLeft: 6 * MM, justifyContent: 'center', gap: 2 * MM },
})
