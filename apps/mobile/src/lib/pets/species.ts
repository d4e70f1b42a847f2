import { petText } from '@/i18n/pets'
import type { Pet } from '@/lib/api/types'

export const SPECIES: Pet['species'][] = ['dog', 'cat', 'bird', 'rabbit', 'reptile', 'other']

export function formatSpecies({
  species,
  speciesOther,
}: Pick<Pet, 'species' | 'speciesOther'>): string {
  return species === 'other' && speciesOther ? speciesOther : petText.species[species]
}
