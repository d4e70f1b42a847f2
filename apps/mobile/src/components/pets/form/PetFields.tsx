import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'

import { petFormText } from '@/i18n/pet-form'
import { petText } from '@/i18n/pets'
import type { PetFormValues } from '@/lib/pets/form-values'
import type { PublicField } from '@/lib/pets/public-fields'

import { AgeField } from './AgeField'
import { BreedField } from './BreedField'
import { PublicFieldSwitches, SexField, TemperamentField } from './ChoiceFields'
import { CoverField } from './CoverField'
import { PetTextField } from './PetTextField'
import { SpeciesField } from './SpeciesField'

export function PetFields(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
  const publicFields = useWatch({ control, name: 'publicFields' })

  function getVisibilityHint(field: PublicField): string {
    return publicFields.includes(field) ? petText.shownToFinders : petFormText.hiddenFromFinders
  }

  return (
    <>
      <CoverField />
      <PetTextField
        name="name"
        label={petFormText.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <SpeciesField />
      <BreedField hint={getVisibilityHint('breed')} />
      <AgeField />
      <SexField />
      <PetTextField name="colour" label={petFormText.colour} hint={getVisibilityHint('colour')} />
      <TemperamentField />
      <PetTextField
        multiline
        name="temperamentNote"
        label={petFormText.temperamentNote}
        hint={getVisibilityHint('temperament')}
      />
      <PetTextField
        multiline
        name="medicalAlertPublic"
        label={petFormText.medicalAlert}
        placeholder={petFormText.medicalAlertPlaceholder}
        hint={getVisibilityHint('medicalAlert')}
      />
      <PetTextField
        name="microchipNumber"
        label={petFormText.microchip}
        hint={petText.private}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <PublicFieldSwitches />
    </>
  )
}
