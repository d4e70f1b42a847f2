import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'

import { CodeEntryForm } from '@/components/found-pet/CodeEntryForm'
import { NoTagAdvice } from '@/components/found-pet/NoTagAdvice'
import { SavedThreadList } from '@/components/found-pet/SavedThreadList'
import { TagScanner } from '@/components/found-pet/TagScanner'
import { FormScrollView, Screen, ScreenHeader } from '@/components/ui'
import { foundPetText } from '@/i18n/found-pet'
import type { ScreenProps } from '@/navigation/types'

export function FoundPetScreen({ navigation }: ScreenProps<'FoundPet'>): ReactNode {
  function openProfile(code: string): void {
    Keyboard.dismiss()
    navigation.navigate('PublicProfile', { code })
  }

  return (
    <Screen>
      <ScreenHeader title={foundPetText.title} />
      <FormScrollView>
        <TagScanner onScanTag={openProfile} />
        <CodeEntryForm onSubmit={openProfile} />
        <SavedThreadList />
        <NoTagAdvice />
      </FormScrollView>
    </Screen>
  )
}
