import { useState, type ReactNode } from 'react'
import { useController, useFormContext, useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { Chip, ChipScroller } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { suggestBreeds } from '@/lib/pets/breeds'
import type { PetFormValues } from '@/lib/pets/form-values'

import { PetTextField } from './PetTextField'

export function BreedField({ hint }: { hint: string }): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const { field } = useController({ control, name: 'breed' })
  const species = useWatch({ control, name: 'species' })
  const [isTyping, setIsTyping] = useState(false)
  const suggestions = isTyping ? suggestBreeds(species, field.value) : []

  function changeText(text: string): void {
    field.onChange(text)
    setIsTyping(true)
  }

  function selectBreed(breed: string): void {
    field.onChange(breed)
    setIsTyping(false)
  }

  return (
    <View>
      <PetTextField
        name="breed"
        label={petFormText.breed}
        hint={hint}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={changeText}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(breed => (
            <Chip key={breed} label={breed} onPress={() => selectBreed(breed)} />
          ))}
        </ChipScroller>
      )}
    </View>
  )
}
