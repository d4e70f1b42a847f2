import { useMutation } from '@tanstack/react-query'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'

import { BottomSheet, FormError, ListGroup, ListRow, PermissionNotice } from '@/components/ui'
import { photoText } from '@/i18n/photos'
import { getErrorMessage } from '@/lib/api/errors'
import { useServices } from '@/providers/ServicesProvider'
import { PermissionDeniedError } from '@/services/permissions'
import type { PhotoOrigin, PickedPhoto } from '@/services/photos'

interface PhotoPickerSheetProps {
  title: string
  maxCount?: number
  /** Receives at least one photo. */
  onPick: (photos: [PickedPhoto, ...PickedPhoto[]]) => void
  onClose: () => void
  /** Further rows, such as "Remove photo". */
  children?: ReactNode
}

export function PhotoPickerSheet({
  title,
  maxCount = 1,
  onPick,
  onClose,
  children,
}: PhotoPickerSheetProps): ReactNode {
  const { photoPicker } = useServices()
  const picker = useMutation({
    mutationFn: (origin: PhotoOrigin) => photoPicker.pickPhotos(origin, maxCount),
    onSuccess: ([firstPhoto, ...otherPhotos]) => {
      if (!firstPhoto) return
      onPick([firstPhoto, ...otherPhotos])
      onClose()
    },
  })
  const pendingOrigin = picker.isPending ? picker.variables : null
  const isDenied = picker.error instanceof PermissionDeniedError

  return (
    <BottomSheet title={title} onClose={onClose}>
      {picker.isError && isDenied && (
        <PermissionNotice message={photoText.permissionDenied[picker.variables]} />
      )}
      {picker.isError && !isDenied && <FormError message={getErrorMessage(picker.error)} />}
      <ListGroup>
        <ListRow
          icon={Camera}
          label={photoText.origins.camera}
          isLoading={pendingOrigin === 'camera'}
          onPress={() => picker.mutate('camera')}
        />
        <ListRow
          icon={Images}
          label={photoText.origins.library}
          isLoading={pendingOrigin === 'library'}
          onPress={() => picker.mutate('library')}
        />
        {children}
      </ListGroup>
    </BottomSheet>
  )
}
