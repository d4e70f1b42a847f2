import { useIsFocused, useNavigation } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'

import { PetAvatar } from '@/components/pets/PetAvatar'
import { IconButton, ScreenHeader } from '@/components/ui'
import { SCREEN_HEADER_HEIGHT } from '@/components/ui/ScreenHeader'
import { commonText } from '@/i18n/common'
import { petText } from '@/i18n/pets'
import type { Pet } from '@/lib/api/types'
import { durations, layout, spacing } from '@/theme'

/** The collapsed header or, with `isOverPhoto`, only its buttons. */
export function PetHeader({ pet, isOverPhoto }: { pet: Pet; isOverPhoto: boolean }): ReactNode {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const overlayVariant = pet.coverPhotoId ? 'onPhoto' : 'outlined'
  const editButton = (
    <IconButton
      icon={Pencil}
      label={petText.editPet(pet.name)}
      variant={isOverPhoto ? overlayVariant : 'plain'}
      onPress={() => navigation.navigate('PetForm', { petId: pet.id })}
    />
  )

  if (!isOverPhoto) {
    return (
      <Animated.View entering={FadeIn.duration(durations.normal)}>
        <ScreenHeader title={pet.name} avatar={<PetAvatar pet={pet} />} action={editButton} />
      </Animated.View>
    )
  }
  return (
    <View style={[layout.row, styles.buttons]}>
      {isFocused && pet.coverPhotoId && <StatusBar style="light" />}
      <IconButton
        icon={ChevronLeft}
        label={commonText.back}
        variant={overlayVariant}
        onPress={() => navigation.goBack()}
      />
      {editButton}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: {
    height: SCREEN_HEADER_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
})
