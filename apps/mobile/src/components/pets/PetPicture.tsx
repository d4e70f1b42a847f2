import { Image, type ImageSource } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { GradientView, Icon } from '@/components/ui'
import type { Pet } from '@/lib/api/types'
import { durations, layout, useAppTheme } from '@/theme'

import { SPECIES_ICONS } from './species-icons'

// Faces are usually above the middle of a photo.
export const CROP_POSITION = { top: '30%', left: '50%' } as const

export interface PetPictureProps {
  source: ImageSource | null
  species: Pet['species']
  iconSize: number
  style: StyleProp<ViewStyle>
}

/** A photo over the species illustration, which shows while there is no photo to draw. */
export function PetPicture({ source, species, iconSize, style }: PetPictureProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <GradientView
      aria-hidden
      colors={[colors.primaryContainer, colors.surfaceVariant]}
      style={[layout.center, styles.frame, style]}
    >
      <Icon icon={SPECIES_ICONS[species]} color="primary" size={iconSize} strokeWidth={1.5} />
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          contentPosition={CROP_POSITION}
          transition={durations.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </GradientView>
  )
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } })
