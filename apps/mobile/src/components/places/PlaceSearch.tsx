import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, TextInput } from '@/components/ui'
import { placesText } from '@/i18n/places'
import type { Schemas } from '@/lib/api/types'

import { PlaceSuggestions } from './PlaceSuggestions'

const MIN_QUERY_LENGTH = 2
const MAX_QUERY_LENGTH = 200

interface PlaceSearchProps {
  text: string
  onChangeText: (text: string) => void
  onSelect: (place: Schemas['PlaceResponse']) => void
}

export function PlaceSearch({ text, onChangeText, onSelect }: PlaceSearchProps): ReactNode {
  const query = text.trim()
  return (
    <>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={placesText.searchLabel}
          placeholder={placesText.searchLabel}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={onChangeText}
          contentStyle={styles.inputContent}
        />
        <View style={styles.icon}>
          <Icon icon={Search} color="onSurfaceVariant" />
        </View>
      </View>
      {query.length >= MIN_QUERY_LENGTH && <PlaceSuggestions query={query} onSelect={onSelect} />}
    </>
  )
}

const styles = StyleSheet.create({
  inputRow: { justifyContent: 'center' },
  inputContent: { marginLeft: 28 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
})
