import type { ReactNode } from 'react'

import { PetPicture, type PetPictureProps } from '@/components/pets/PetPicture'
import type { Schemas } from '@/lib/api/types'
import { useServices } from '@/providers/ServicesProvider'

export type PublicPet = Pick<Schemas['PublicProfileResponse'], 'photoPath' | 'species'>

interface PublicPetPictureProps extends Pick<PetPictureProps, 'iconSize' | 'style'> {
  pet: PublicPet
  /** In pixels. */
  photoWidth: number
}

export function PublicPetPicture({ pet, photoWidth, ...props }: PublicPetPictureProps): ReactNode {
  const { http } = useServices()
  const source = pet.photoPath ? { uri: `${http.baseUrl}${pet.photoPath}?w=${photoWidth}` } : null
  return <PetPicture source={source} species={pet.species} {...props} />
}
