import { Image } from 'expo-image'
import { createContext, useContext, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { CROP_POSITION } from '@/components/pets/PetPicture'
import { SPECIES_ICONS } from '@/components/pets/species-icons'
import { COVER_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import type { Pet } from '@/lib/api/types'
import { layout } from '@/theme'

import { artworkColors, MM } from './tokens'

export type PhotoStatus = 'loading' | 'loaded' | 'failed'

export const PhotoListenerContext = createContext<((status: PhotoStatus) => void) | null>(null)

interface ArtworkPhotoProps {
  pet: Pick<Pet, 'species' | 'coverPhotoId'>
  iconSizeMm: number
}

/** Fills the free space with the cover photo, or with the species icon if there is none. */
export function ArtworkPhoto({ pet, iconSizeMm }: ArtworkPhotoProps): ReactNode {
  const source = usePhotoSource(pet.coverPhotoId, COVER_WIDTH)
  const onStatusChange = useContext(PhotoListenerContext)
  const SpeciesIcon = SPECIES_ICONS[pet.species]
  return (
    <View style={[layout.fill, layout.center, styles.frame]}>
      <SpeciesIcon size={iconSizeMm * MM} color={artworkColors.primary} strokeWidth={1.25} />
      {source && (
        <Image
          testID="artwork-photo"
          source={source}
          loading="eager"
          cachePolicy="memory-disk"
          contentPosition={CROP_POSITION}
          onLoad={() => onStatusChange?.('loaded')}
          onError={() => onStatusChange?.('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: 3 * MM,
    backgroundColor: artworkColors.primaryContainer,
  },
})
