import type { LucideIcon } from 'lucide-react-native'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Star from 'lucide-react-native/icons/star'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, PressableScale, Text } from '@/components/ui'
import type { Gallery } from '@/hooks/api/use-photos'
import { useIsOnline } from '@/hooks/use-connectivity'
import { useUploadEntry } from '@/hooks/use-outbox'
import { galleryText } from '@/i18n/gallery'
import { outboxText } from '@/i18n/outbox'
import type { Pet } from '@/lib/api/types'
import { buildPetUpdate } from '@/lib/pets/form-operations'
import type { Photo } from '@/lib/photos/apply-operations'
import { buildDeleteOperations, buildReorderOperation } from '@/lib/photos/build-operations'
import { getUploadState } from '@/lib/photos/upload-state'
import { useSession } from '@/providers/SessionProvider'
import { requestConfirmation } from '@/store/confirmation-store'
import { showErrorToast, showToast } from '@/store/toast-store'
import { layout, spacing } from '@/theme'

interface ActionButtonProps {
  icon: LucideIcon
  label: string
  /** The action is already in effect. */
  isActive?: boolean
  onPress: () => void
}

function ActionButton({ icon, label, isActive = false, onPress }: ActionButtonProps): ReactNode {
  const color = isActive ? 'brand' : 'onPhoto'
  return (
    <PressableScale disabled={isActive} onPress={onPress} style={styles.action}>
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </PressableScale>
  )
}

interface PhotoActionsProps {
  pet: Pet
  gallery: Gallery
  photo: Photo
  onEdit: () => void
}

export function PhotoActions({ pet, gallery, photo, onEdit }: PhotoActionsProps): ReactNode {
  const { outbox } = useSession()
  const upload = useUploadEntry(photo.id)
  const isOnline = useIsOnline()
  const isCover = photo.id === pet.coverPhotoId

  async function setCover(): Promise<void> {
    const operations = [buildPetUpdate(pet, { coverPhotoId: photo.id })]
    // A pending cover is uploaded ahead of other photos, so their order has to be restored.
    if (upload && gallery.isLoaded) {
      const photoIds = gallery.photos.map(({ id }) => id)
      operations.push(buildReorderOperation(pet, photoIds))
    }
    await outbox.enqueueOperations(operations)
    showToast(galleryText.coverSaved)
  }

  async function deletePhoto(): Promise<void> {
    if (!(await requestConfirmation(galleryText.deleteDialog(isCover)))) return
    await outbox.enqueueOperations(buildDeleteOperations(pet, photo.id))
    if (isCover && !isOnline) showToast(outboxText.publicUntilSent, 'warning')
  }

  return (
    <View style={[layout.column, styles.actions]}>
      {upload && getUploadState(upload) !== 'pending' && (
        <ActionButton
          icon={RefreshCw}
          label={outboxText.retry}
          onPress={() => void outbox.retryEntry(upload).catch(showErrorToast)}
        />
      )}
      {!upload?.rejection && (
        <>
          <ActionButton icon={Pencil} label={galleryText.edit} onPress={onEdit} />
          <ActionButton
            icon={Star}
            label={isCover ? galleryText.currentCover : galleryText.setCover}
            isActive={isCover}
            onPress={() => void setCover().catch(showErrorToast)}
          />
        </>
      )}
      <ActionButton
        icon={Trash}
        label={galleryText.delete}
        onPress={() => void deletePhoto().catch(showErrorToast)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', padding: spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
})
