import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { ArtworkText } from '@/components/artwork/ArtworkText'
import { artworkColors, CUT_LINE_WIDTH, MM } from '@/components/artwork/tokens'
import { tagText } from '@/i18n/tags'
import type { Pet, Schemas } from '@/lib/api/types'
import { layout } from '@/theme'

import { CarrierCard } from './CarrierCard'
import { CollarTag, SMALL_TAG_SIZE_MM } from './CollarTag'

const TAG_GROUPS = [
  { sizeName: 'small', widthMm: SMALL_TAG_SIZE_MM.width, tagCount: 5, gapMm: 10 },
  { sizeName: 'medium', widthMm: 38, tagCount: 2, gapMm: 6 },
  { sizeName: 'large', widthMm: 46, tagCount: 2, gapMm: 6 },
] as const
const RULER_WIDTH_MM = 50

function SheetSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <ArtworkText sizeMm={3.4} weight="semibold" color="onSurfaceVariant">
        {title}
      </ArtworkText>
      {children}
    </View>
  )
}

export function TagSheet({ pet, tag }: { pet: Pet; tag: Schemas['QrTagResponse'] }): ReactNode {
  const text = tagText.sheet
  return (
    <View style={styles.sheet}>
      <View style={styles.header}>
        <ArtworkText sizeMm={8} weight="bold">
          {text.title(pet.name)}
        </ArtworkText>
        <ArtworkText sizeMm={3.6}>{text.instructions}</ArtworkText>
      </View>
      <View style={styles.groups}>
        {TAG_GROUPS.map(({ sizeName, widthMm, tagCount, gapMm }) => (
          <SheetSection key={sizeName} title={text.sizeLabel(text.sizeNames[sizeName], widthMm)}>
            <View style={[layout.row, { gap: gapMm * MM }]}>
              {Array.from({ length: tagCount }, (_, index) => (
                <CollarTag
                  key={index}
                  petName={pet.name}
                  tag={tag}
                  scale={widthMm / SMALL_TAG_SIZE_MM.width}
                />
              ))}
            </View>
          </SheetSection>
        ))}
      </View>
      <SheetSection title={text.carrierCard}>
        <CarrierCard pet={pet} tag={tag} />
      </SheetSection>
      <SheetSection title={text.rulerHint(RULER_WIDTH_MM)}>
        <View style={styles.ruler} />
      </SheetSection>
    </View>
  )
}

const styles = StyleSheet.create({
  sheet: { flex: 1, justifyContent: 'space-between' },
  header: { height: 15 * MM, justifyContent: 'flex-end' },
  section: { gap: 1.5 * MM },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 5 * MM,
  },
  ruler: {
    width: RULER_WIDTH_MM * MM,
    height: 2 * MM,
    borderWidth: CUT_LINE_WIDTH,
    borderTopWidth: 0,
    borderColor: artworkColors.onSurface,
  },
})
