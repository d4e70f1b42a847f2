import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PetPicture } from '@/components/pets/PetPicture'
import { PetStatusPill } from '@/components/pets/PetStatusPill'
import { Text } from '@/components/ui'
import { COVER_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import { formatAge } from '@/lib/age'
import type { Pet } from '@/lib/api/types'
import { formatSpecies } from '@/lib/pets/species'
import { joinDetails } from '@/lib/text'
import { layout, spacing } from '@/theme'

// Darkens the photo behind the status bar and behind the name.
const SCRIM_COLORS = ['#00000066', '#00000000', '#00000000', '#000000CC'] as const
const SCRIM_LOCATIONS = [0, 0.25, 0.5, 1] as const
// A longer name is set smaller, so that it fits in two lines on a small phone.
const MAX_LARGE_NAME_LENGTH = 18

export function PetHeroPhoto({ pet }: { pet: Pet }): ReactNode {
  const source = usePhotoSource(pet.coverPhotoId, COVER_WIDTH)
  return (
    <>
      <PetPicture source={source} species={pet.species} iconSize={80} style={styles.picture} />
      {source && (
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={SCRIM_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  )
}

export function PetHeroSummary({ pet }: { pet: Pet }): ReactNode {
  const color = pet.coverPhotoId ? 'onPhoto' : 'onSurface'
  return (
    <View style={styles.summary}>
      <Text
        role="heading"
        variant={pet.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        {pet.name}
      </Text>
      <View style={layout.row}>
        <Text
          variant="small"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={layout.fill}
        >
          {joinDetails(pet.breed ?? formatSpecies(pet), formatAge(pet))}
        </Text>
        <PetStatusPill status={pet.status} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1, paddingBottom: 56 },
  summary: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
})
