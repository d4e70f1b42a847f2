import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { BottomSheet, Chip, FormTextField, SubmitButton } from '@/components/ui'
import { useFormSubmit } from '@/hooks/use-form-submit'
import { commonText } from '@/i18n/common'
import { galleryText } from '@/i18n/gallery'
import maxLengths from '@/lib/api/max-lengths.json'
import type { Pet } from '@/lib/api/types'
import { resolveAlbum, suggestAlbums } from '@/lib/photos/albums'
import type { Photo } from '@/lib/photos/apply-operations'
import { buildDetailsOperations } from '@/lib/photos/build-operations'
import { createTextSchema } from '@/lib/validation'
import { useSession } from '@/providers/SessionProvider'
import { requestConfirmation } from '@/store/confirmation-store'
import { layout } from '@/theme'

const formSchema = z.object({
  caption: createTextSchema(maxLengths.PhotoUpdateRequest.caption),
  album: createTextSchema(maxLengths.PhotoUpdateRequest.album),
})

interface AlbumSuggestionsProps {
  form: UseFormReturn<z.infer<typeof formSchema>>
  albums: string[]
}

function AlbumSuggestions({ form, albums }: AlbumSuggestionsProps): ReactNode {
  const input = useWatch({ control: form.control, name: 'album' })
  // A complete name is not a search, so the other albums stay one tap away.
  const isComplete = albums.includes(input) || input === form.formState.defaultValues?.album
  return (
    <View style={layout.wrap}>
      {suggestAlbums(albums, isComplete ? '' : input).map(album => (
        <Chip
          key={album}
          role="radio"
          label={album}
          isSelected={album === input}
          onPress={() => form.setValue('album', album, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </View>
  )
}

interface PhotoDetailsSheetProps {
  pet: Pet
  photo: Photo
  /** The albums of the pet's other photos. */
  albums: string[]
  onClose: () => void
}

export function PhotoDetailsSheet({
  pet,
  photo,
  albums,
  onClose,
}: PhotoDetailsSheetProps): ReactNode {
  const { outbox } = useSession()
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { caption: photo.caption ?? '', album: photo.album ?? '' },
  })
  const { isDirty } = form.formState
  const submission = useFormSubmit(form, async values => {
    const details = { caption: values.caption || null, album: resolveAlbum(albums, values.album) }
    await outbox.enqueueOperations(buildDetailsOperations(pet, photo, details))
    onClose()
  })

  async function confirmClose(): Promise<void> {
    if (!isDirty || (await requestConfirmation(commonText.discardDialog))) onClose()
  }

  return (
    <BottomSheet title={galleryText.detailsTitle} onClose={() => void confirmClose()}>
      <FormTextField multiline control={form.control} name="caption" label={galleryText.caption} />
      <FormTextField
        control={form.control}
        name="album"
        label={galleryText.album}
        placeholder={galleryText.albumPlaceholder}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      {albums.length > 0 && <AlbumSuggestions form={form} albums={albums} />}
      <SubmitButton submission={submission} />
    </BottomSheet>
  )
}
