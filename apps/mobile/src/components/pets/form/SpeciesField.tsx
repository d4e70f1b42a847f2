import type { ReactNode } from 'react'
import { useController, useFormContext } from 'react-hook-form'

import { SPECIES_ICONS } from '@/components/pets/species-icons'
import { OptionGrid } from '@/components/ui'
import { petFormText } from '@/i18n/pet-form'
import { petText } from '@/i18n/pets'
import type { PetFormValues } from '@/lib/pets/form-values'
import { SPECIES } from '@/lib/pets/species'

import { PetTextField } from './PetTextField'

const OPTIONS = SPECIES.map(value => ({
  value,
  label: petText.species[value],
  icon: SPECIES_ICONS[value],
}))

export function SpeciesField(): ReactNode {
  const { control } = useFormContext<PetFormValues>()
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
        <PetTextField
          name="speciesOther"
          label={petFormText.speciesOther}
          hint={petText.shownToFinders}
        />
      )}
    </>
  )
}
