import type { ReactNode } from 'react'

import { usePhotoSource } from '@/hooks/use-photo-source'
import type { Pet } from '@/lib/api/types'

import { PetPicture } from './PetPicture'

export function PetAvatar({ pet, size = 36 }: { pet: Pet; size?: number }): ReactNode {
  const source = usePhotoSource(pet.coverPhotoId, 160)
  return (
    <PetPicture
      source={source}
      species={pet.species}
      iconSize={size * 0.55}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  )
}
