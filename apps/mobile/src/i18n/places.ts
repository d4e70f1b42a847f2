import { formatCount } from './counts'

export const placesText = {
  distance: (amount: number, unit: string) => `${amount} ${unit}`,
  underOneUnit: (unit: string) => `Under 1 ${unit}`,
  useMyLocation: 'Use my location',
  findingLocation: 'Finding your location…',
  myLocation: (town: string | null) => (town ? `My location · ${town}` : 'My location'),
  permissionDenied:
    'Trotback can’t use your location. Type a town or postcode, or allow location in Settings.',
  locationUnavailable:
    'We couldn’t find your location. Check that it’s switched on, or type a town or postcode.',
  locationRequired: 'Use your location or choose a place',
  searchLabel: 'Address, town or postcode',
  searching: 'Searching…',
  noMatches: 'We couldn’t find that place. Try the nearest town or a postcode.',
  suggestionCount: (count: number) => `${formatCount(count, 'place')} found`,
  centreOf: (name: string | null) => `Centre of ${name ?? 'the chosen place'}`,
  changePlace: 'Change place',
  credit: 'Place names from GeoNames, CC BY 4.0',
} as const
