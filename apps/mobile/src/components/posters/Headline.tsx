import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ArtworkText } from '@/components/artwork/ArtworkText'
import { artworkColors, MM } from '@/components/artwork/tokens'

export function Headline({ text, sizeMm }: { text: string; sizeMm: number }): ReactNode {
  return (
    <View style={styles.banner}>
      <ArtworkText sizeMm={sizeMm} weight="bold" color="onError" align="center">
        {text}
      </ArtworkText>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 5 * MM, borderRadius: 3 * MM, backgroundColor: artworkColors.error },
})
