import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { ArtworkText } from '@/components/artwork/ArtworkText'
import { MIN_QR_SIZE_MM, PrintedCode } from '@/components/artwork/PrintedCode'
import { artworkColors, CUT_LINE_WIDTH, MM, PAGE_SIZE } from '@/components/artwork/tokens'
import type { PosterContent } from '@/lib/poster-content'
import { layout } from '@/theme'

const TAB_COUNT = 6
const TAB_WIDTH = PAGE_SIZE.width / TAB_COUNT
const TAB_HEIGHT = 48 * MM
const TAB_OFFSETS = Array.from({ length: TAB_COUNT }, (_, index) => index * TAB_WIDTH)
// A path, because iOS draws a dashed border only on all four sides of a view.
const CUT_LINE_PATH = [
  `M0 ${CUT_LINE_WIDTH}H${PAGE_SIZE.width}`,
  ...TAB_OFFSETS.slice(1).map(offset => `M${offset} 0V${TAB_HEIGHT}`),
].join('')

export function TearOffTabs({ content }: { content: PosterContent }): ReactNode {
  return (
    <View style={styles.row}>
      {TAB_OFFSETS.map(offset => (
        <View key={offset} style={layout.fill}>
          <View style={[layout.fill, layout.center, styles.header]}>
            <ArtworkText sizeMm={3.2} weight="bold" color="error" align="center">
              {content.headline}
            </ArtworkText>
            <ArtworkText sizeMm={4.4} weight="bold" align="center">
              {content.name}
            </ArtworkText>
          </View>
          <PrintedCode link={content.link} sizeMm={MIN_QR_SIZE_MM} />
        </View>
      ))}
      <Svg width={PAGE_SIZE.width} height={TAB_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={CUT_LINE_PATH}
          stroke={artworkColors.onSurface}
          strokeWidth={CUT_LINE_WIDTH}
          strokeDasharray={[1.5 * MM, MM]}
        />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: TAB_HEIGHT, paddingBottom: 1.5 * MM },
  header: { paddingTop: 2 * MM, paddingHorizontal: 2 * MM },
})
