import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query'
import { useMemo } from 'react'

import { useOutboxState } from '@/hooks/use-outbox'
import { galleryText } from '@/i18n/gallery'
import { getErrorMessage } from '@/lib/api/errors'
import type { Pet } from '@/lib/api/types'
import { generateId } from '@/lib/ids'
import { isPetConfirmed } from '@/lib/pets/apply-operations'
import {
  applyPhotoOperations,
  listPhotoOperations,
  type Photo,
} from '@/lib/photos/apply-operations'
import { buildPhotosQuery } from '@/lib/photos/query'
import { useServices } from '@/providers/ServicesProvider'
import { useSession } from '@/providers/SessionProvider'
import type { PickedPhoto } from '@/services/photos'
import { showToast } from '@/store/toast-store'

export const MAX_PHOTO_COUNT = 500

export interface Gallery {
  /** Holds only queued photos unless `isLoaded`. */
  photos: Photo[]
  isLoaded: boolean
  /** How many more photos the pet can have. Vet attachments count towards the limit. */
  remainingCount: number
  error: Error | null
  refetch: () => Promise<unknown>
}

/** Returns the pet's cached gallery with the queued changes applied. */
export function useGallery(pet: Pet): Gallery {
  const { api } = useSession()
  const operations = useOutboxState(({ entries }) => listPhotoOperations(entries, pet.id))
  const { data, error, refetch } = useQuery({
    ...buildPhotosQuery(api, pet.id),
    enabled: isPetConfirmed(pet),
  })
  const content = useMemo(() => {
    const allPhotos = applyPhotoOperations(data ?? [], operations)
    return {
      photos: allPhotos.filter(({ type }) => type === 'gallery'),
      remainingCount: MAX_PHOTO_COUNT - allPhotos.length,
    }
  }, [data, operations])
  return { ...content, isLoaded: data !== undefined || !isPetConfirmed(pet), error, refetch }
}

/** Queues each photo as soon as it is resized. A photo that fails does not stop the others. */
export function useAddPhotos(
  petId: string,
  album: string | undefined
): UseMutationResult<void, Error, PickedPhoto[]> {
  const { photoFiles } = useServices()
  const { outbox, userId } = useSession()

  async function addPhoto(photo: PickedPhoto): Promise<void> {
    const photoId = generateId()
    await photoFiles.storePhoto(userId, photoId, photo)
    try {
      await outbox.enqueueOperations([
        {
          type: 'uploadPhoto',
          petId,
          photoId,
          photoType: 'gallery',
          album,
          takenAt: photo.takenAt,
        },
      ])
    } catch (error) {
      photoFiles.deletePhoto(userId, photoId)
      throw error
    }
  }

  return useMutation({
    mutationFn: async photos => {
      const reasons: string[] = []
      for (const photo of photos) {
        await addPhoto(photo).catch((error: unknown) => reasons.push(getErrorMessage(error)))
      }
      if (reasons.length > 0)
        showToast(galleryText.addFailed(reasons.length, [...new Set(reasons)]), 'error')
    },
  })
}
