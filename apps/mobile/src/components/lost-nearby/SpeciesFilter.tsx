import type { ReactNode } from 'react'

import { SPECIES_ICONS } from '@/components/pets/species-icons'
import { Chip, ChipScroller } from '@/components/ui'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { Pet } from '@/lib/api/types'
import { SPECIES } from '@/lib/pets/species'

interface SpeciesFilterProps {
  value?: Pet['species']
  onChange: (species?: Pet['species']) => void
}

export function SpeciesFilter({ value, onChange }: SpeciesFilterProps): ReactNode {
  return (
    <ChipScroller role="radiogroup" aria-label={lostNearbyText.speciesFilter}>
      <Chip
        role="radio"
        label={lostNearbyText.allSpecies}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {SPECIES.map(species => (
        <Chip
          key={species}
          role="radio"
          icon={SPECIES_ICONS[species]}
          label={lostNearbyText.species[species]}
          isSelected={species === value}
          onPress={() => onChange(species)}
        />
      ))}
    </ChipScroller>
  )
}
