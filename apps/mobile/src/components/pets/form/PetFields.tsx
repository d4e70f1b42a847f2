import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { FormTextField } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { petText } from '@/i18n/pets'
import type { PublicField } from '@/lib/pets/public-fields'

import { AgeField } from './AgeField'
import { BreedField } from './BreedField'
import { PublicFieldSwitches, SexField, TemperamentField } from './ChoiceFields'
import { CoverField } from './CoverField'
import { SpeciesField } from './SpeciesField'
import type { PetFieldProps } from './types'

export function PetFields({ control }: PetFieldProps): ReactNode {
  const publicFields = useWatch({ control, name: 'publicFields' })

  function getVisibilityHint(field: PublicField): string {
    return publicFields.includes(field) ? petText.shownToFinders : petFormText.hiddenFromFinders
  }

  return (
    <>
      <CoverField control={control} />
      <FormTextField
        control={control}
        name="name"
        label={petFormText.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SpeciesField control={control} />
      <BreedField control={control} hint={getVisibilityHint('breed')} />
      <AgeField control={control} />
      <SexField control={control} />
      <FormTextField
        control={control}
        name="colour"
        label={petFormText.colour}
        hint={getVisibilityHint('colour')}
        returnKeyType="done"
      />
      <TemperamentField control={control} />
      <FormTextField
        multiline
        control={control}
        name="temperamentNote"
        label={petFormText.temperamentNote}
        hint={getVisibilityHint('temperament')}
      />
      <FormTextField
        multiline
        control={control}
        name="medicalAlertPublic"
        label={petFormText.medicalAlert}
        placeholder={petFormText.medicalAlertPlaceholder}
        hint={getVisibilityHint('medicalAlert')}
      />
      <FormTextField
        control={control}
        name="microchipNumber"
        label={petFormText.microchip}
        hint={petText.private}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PublicFieldSwitches control={control} />
    </>
  )
}
