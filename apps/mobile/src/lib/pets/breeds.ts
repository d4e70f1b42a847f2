import type { Pet } from '@/lib/api/types'

import commonBreeds from './common-breeds.json'
import recognizedBreeds from './recognized-breeds.json'

const MAX_SUGGESTION_COUNT = 6

// Common breeds and crosses come first, so that "lab" offers the Labrador before rarer dogs.
const BREED_TABLES: Partial<Record<Pet['species'], string[]>>[] = [commonBreeds, recognizedBreeds]

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
  return unaccentedText
    .toLowerCase()
    .split(/[\s.'’-]+/)
    .filter(Boolean)
}

/** Returns the breeds in which each word of `text` starts a word. */
export function suggestBreeds(species: Pet['species'], text: string): string[] {
  const prefixes = splitWords(text)
  if (prefixes.length === 0) return []
  const breeds = new Set(BREED_TABLES.flatMap(table => table[species] ?? []))
  return [...breeds]
    .filter(breed => {
      const words = splitWords(breed)
      return breed !== text && prefixes.every(prefix => words.some(word => word.startsWith(prefix)))
    })
    .slice(0, MAX_SUGGESTION_COUNT)
}
