import MapPin from 'lucide-react-native/icons/map-pin'
import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactNode } from 'react'

import { ListGroup, ListRow, Notice, Text, RetryNotice } from '@/components/ui'
import { usePlaceSuggestions } from '@/hooks/api/use-places'
import { useAnnouncement } from '@/hooks/use-announcement'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import { placesText } from '@/i18n/places'
import type { Schemas } from '@/lib/api/types'

const SEARCH_DEBOUNCE_MS = 200
// The server completes a name from this length, so a shorter query may still find a match.
const MIN_PREFIX_LENGTH = 3

interface PlaceSuggestionsProps {
  query: string
  onSelect: (place: Schemas['PlaceResponse']) => void
}

export function PlaceSuggestions({ query, onSelect }: PlaceSuggestionsProps): ReactNode {
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS)
  const { data: places = [], error, isFetching, refetch } = usePlaceSuggestions(debouncedQuery)
  useAnnouncement(places.length > 0 ? placesText.suggestionCount(places.length) : undefined)

  if (error) return <RetryNotice error={error} onRetry={refetch} />
  if (places.length > 0)
    return (
      <>
        <ListGroup>
          {places.map(place => (
            <ListRow
              key={place.label}
              aria-label={place.label}
              icon={MapPin}
              label={place.name}
              description={place.area}
              accessory={null}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="onSurfaceVariant" align="right">
          {placesText.credit}
        </Text>
      </>
    )
  if (query.length < MIN_PREFIX_LENGTH) return null
  if (isFetching || query !== debouncedQuery)
    return <Notice icon={Search} message={placesText.searching} />
  return <Notice role="alert" icon={SearchX} message={placesText.noMatches} />
}
