import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import ScanLine from 'lucide-react-native/icons/scan-line'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { PetList } from '@/components/pets/PetList'
import { TabHeader } from '@/components/tabs/TabHeader'
import { Button, IconButton, Screen } from '@/components/ui'
import { commonText } from '@/i18n/common'
import { foundPetText } from '@/i18n/found-pet'
import { petText } from '@/i18n/pets'
import { radii, spacing } from '@/theme'

export function MyPetsScreen(): ReactNode {
  const navigation = useNavigation()

  function openPetForm(): void {
    navigation.navigate('PetForm', {})
  }

  return (
    <Screen>
      <TabHeader title={commonText.tabs.MyPets}>
        <IconButton
          variant="outlined"
          icon={ScanLine}
          label={foundPetText.title}
          onPress={() => navigation.navigate('FoundPet')}
        />
        <Button
          isCompact
          icon={Plus}
          label={petText.addPet}
          onPress={openPetForm}
          style={styles.addButton}
        />
      </TabHeader>
      <PetList onAddPet={openPetForm} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  addButton: { borderRadius: radii.full, paddingRight: spacing.lg },
})
