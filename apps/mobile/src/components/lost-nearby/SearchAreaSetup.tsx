import type { ReactNode } from 'react'
import { View } from 'react-native'

import { LocationPicker } from '@/components/places/LocationPicker'
import { FormScrollView, Text } from '@/components/ui'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { SelectedLocation } from '@/lib/device-location'

interface SearchAreaSetupProps {
  onChange: (location: SelectedLocation | null) => void
}

export function SearchAreaSetup({ onChange }: SearchAreaSetupProps): ReactNode {
  return (
    <FormScrollView>
      <View>
        <Text role="heading" variant="title">
          {lostNearbyText.setupTitle}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {lostNearbyText.setupMessage}
        </Text>
      </View>
      <LocationPicker requestsLocationOnMount value={null} onChange={onChange} />
    </FormScrollView>
  )
}
