import Camera from 'lucide-react-native/icons/camera'
import ImageOff from 'lucide-react-native/icons/image-off'
import { useState, type ReactNode } from 'react'
import { useController, useFormContext, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { PetPicture } from '@/components/pets/PetPicture'
import { PhotoPickerSheet } from '@/components/photos/PhotoPickerSheet'
import { Icon, ListRow, PressableScale, Text } from '@/components/ui'
import { COVER_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import { petFormText } from '@/i18n/pet-form'
import { generateId } from '@/lib/ids'
import type { PetFormValues } from '@/lib/pets/form-values'
import { fixedColors, layout, radii, useAppTheme } from '@/theme'

export function CoverField(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { colors } = useAppTheme()
  const { value: cover, onChange } = useController({ control, name: 'cover' }).field
  const species = useWatch({ control, name: 'species' })
  const savedSource = usePhotoSource(cover?.photoId ?? null, COVER_WIDTH)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function removeCover(): void {
    onChange(null)
    setIsSheetOpen(false)
  }

  return (
    <View style={[layout.center, layout.tightStack]}>
      <PressableScale
        aria-label={cover ? petFormText.changeCover : petFormText.addCover}
        onPress={() => setIsSheetOpen(true)}
      >
        <PetPicture
          source={cover?.pickedPhoto ?? savedSource}
          species={species}
          iconSize={48}
          style={styles.picture}
        />
        <View style={[layout.center, styles.cameraBadge, { borderColor: colors.background }]}>
          <Icon icon={Camera} color="onBrand" size={18} />
        </View>
      </PressableScale>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {petFormText.coverHint}
      </Text>
      {isSheetOpen && (
        <PhotoPickerSheet
          title={petFormText.coverTitle}
          onPick={([pickedPhoto]) => onChange({ photoId: generateId(), pickedPhoto })}
          onClose={() => setIsSheetOpen(false)}
        >
          {cover && (
            <ListRow
              isDestructive
              icon={ImageOff}
              label={petFormText.removeCover}
              accessory={null}
              onPress={removeCover}
            />
          )}
        </PhotoPickerSheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { width: 112, height: 112, borderRadius: radii.full },
  cameraBadge: {
    position: 'absolute',
    right: -6,
    bottom: 0,
    width: 40,
    height: 40,
    borderWidth: 3,
    borderRadius: radii.full,
    backgroundColor: fixedColors.brand,
  },
})
