import { format } from 'date-fns/format'

import { petText } from '@/i18n/pets'
import { posterText } from '@/i18n/posters'

import { formatAge } from './age'
import type { Pet, Schemas } from './api/types'
import type { PublicField } from './pets/public-fields'
import { formatSpecies } from './pets/species'
import { joinDetails } from './text'

// More lines, or a longer headline, would make the type too small to read from a distance.
const MAX_LINE_COUNT = 5
const MAX_HEADLINE_SPECIES_LENGTH = 12

/** All that a poster or a social image may show. */
export interface PosterContent extends Pick<Pet, 'name' | 'species' | 'coverPhotoId'> {
  headline: string
  details: string
  area: string | null
  lastSeenDate: string
  description: string | null
  medicalAlert: string | null
  link: { code: string; url: string }
}

/** Drops blank lines, and joins the rest into one paragraph if more than `maxLineCount` remain. */
function compactLines(text: string | null, maxLineCount: number): string | null {
  if (!text) return null
  const lines = text.split(/\s*[\n\r\u2028\u2029]\s*/)
  return lines.length > maxLineCount ? joinDetails(...lines) : lines.join('\n')
}

export function buildPosterContent(pet: Pet, report: Schemas['LostReportResponse']): PosterContent {
  function getPublicValue(field: PublicField, value: string | null): string | null {
    return pet.publicFields.includes(field) ? value : null
  }
  const speciesName = pet.species === 'other' ? pet.speciesOther : formatSpecies(pet)
  const isSpeciesInHeadline = !!speciesName && speciesName.length <= MAX_HEADLINE_SPECIES_LENGTH

  return {
    name: pet.name,
    species: pet.species,
    coverPhotoId: pet.coverPhotoId,
    headline: posterText.headline(isSpeciesInHeadline ? speciesName : undefined),
    details: joinDetails(
      isSpeciesInHeadline ? null : speciesName,
      getPublicValue('breed', pet.breed),
      getPublicValue('colour', pet.colour),
      getPublicValue('sex', pet.sex === 'unknown' ? null : petText.sexes[pet.sex]),
      getPublicValue('age', formatAge(pet))
    ),
    area: report.status === 'open' ? report.areaLabel : null,
    lastSeenDate: format(report.lastSeenAt, 'EEEE d MMMM yyyy'),
    description: getPublicValue(
      'lostDescription',
      compactLines(report.description, MAX_LINE_COUNT)
    ),
    medicalAlert: getPublicValue('medicalAlert', compactLines(pet.medicalAlertPublic, 1)),
    link: { code: report.publicCode, url: report.url },
  }
}
