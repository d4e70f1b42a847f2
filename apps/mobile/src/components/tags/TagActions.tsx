import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ArtworkActions } from '@/components/artwork/ArtworkActions'
import { MM, PAGE_SIZE } from '@/components/artwork/tokens'
import type { Artwork } from '@/components/artwork/types'
import { tagText } from '@/i18n/tags'
import type { Pet, Schemas } from '@/lib/api/types'
import { layout } from '@/theme'

import { CollarTag } from './CollarTag'
import { TagSheet } from './TagSheet'

/** Shares or saves one tag, and prints a sheet of them. */
export function TagActions({ pet, tag }: { pet: Pet; tag: Schemas['QrTagResponse'] }): ReactNode {
  const tagImage: Artwork = {
    title: tagText.imageTitle(pet.name),
    size: { width: 100 * MM, height: 154 * MM },
    hasPhoto: false,
    element: (
      <View style={[layout.fill, layout.center]}>
        <CollarTag petName={pet.name} tag={tag} scale={3} />
      </View>
    ),
  }
  const tagSheet: Artwork = {
    title: tagText.sheet.title(pet.name),
    size: PAGE_SIZE,
    hasPhoto: pet.coverPhotoId !== null,
    element: <TagSheet pet={pet} tag={tag} />,
  }
  return <ArtworkActions artworkByAction={{ share: tagImage, save: tagImage, print: tagSheet }} />
}
