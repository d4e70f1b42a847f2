import type { Schemas } from '@/lib/api/types'

import type { Tables } from './tables'
import type { Routes } from './types'

type Place = Schemas['PlaceResponse']

function buildPlace(name: string, lat: number, lng: number): Place {
  const area = 'England, United Kingdom'
  return { label: `${name}, ${area}`, name, area, lat, lng }
}

/** The first row is the answer for the nearest place. */
export function buildPlaces(): Place[] {
  return [
    buildPlace('Headingley', 53.8213, -1.579),
    buildPlace('Leeds', 53.7965, -1.5479),
    buildPlace('York', 53.9576, -1.0827),
  ]
}

export function createPlaceRoutes(tables: Tables): Routes {
  return {
    '/places': {
      get: ({ query: { q = '' } }) => ({
        items: tables.places.filter(place => place.name.toLowerCase().startsWith(q.toLowerCase())),
      }),
    },
    '/places/nearest': { get: () => ({ place: tables.places[0] ?? null }) },
  }
}
