import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'

import { SPECIES_ICONS } from '@/components/pets/species-icons'
import { FormTextField, OptionGrid } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { petText } from '@/i18n/pets'
import { SPECIES } from '@/lib/pets/species'

import type { PetFieldProps } from './types'

const OPTIONS = SPECIES.map(value => ({
  value,
  label: petText.species[value],
  icon: SPECIES_ICONS[value],
}))

export function SpeciesField({ control }: PetFieldProps): ReactNode {
  const { field } = useController({ control, name: 'species' })
  return (
    <>
      <OptionGrid
        label={petFormText.species}
        options={OPTIONS}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
      {field.value === 'other' && (
        <FormTextField
          control={control}
          name="speciesOther"
          label={petFormText.speciesOther}
          hint={petText.shownToFinders}
        />
      )}
    </>
  )
}
