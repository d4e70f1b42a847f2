import Check from 'lucide-react-native/icons/check'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'

import { Field, type FieldProps } from '@/components/ui/Field'
import { useDeviceLocationRequest } from '@/hooks/api/use-places'
import { placesText } from '@/i18n/places'
import type { Schemas } from '@/lib/api/types'
import type { SelectedLocation } from '@/lib/device-location'
import { layout } from '@/theme'

import { LocationErrorNotice } from './LocationErrorNotice'
import { LocationRow } from './LocationRow'
import { PlaceSearch } from './PlaceSearch'

interface LocationPickerProps extends FieldProps {
  value: SelectedLocation | null
  /** Gets null while the user types, so that a form cannot submit the previous location. */
  onChange: (value: SelectedLocation | null) => void
  /** Applies only if `value` is null on mount. */
  requestsLocationOnMount?: boolean
  /** Gets each position request. The promise resolves after `onChange`, or after a failure. */
  onRequestStart?: (request: Promise<unknown>) => void
}

export function LocationPicker({
  value,
  onChange,
  requestsLocationOnMount = false,
  onRequestStart,
  ...fieldProps
}: LocationPickerProps): ReactNode {
  const [text, setText] = useState('')
  const deviceRequest = useDeviceLocationRequest()
  const needsInitialRequest = useRef(requestsLocationOnMount && !value)
  const isDeviceSelected = value?.source === 'device'

  function selectLocation(location: SelectedLocation): void {
    setText('')
    onChange(location)
  }

  function selectDeviceLocation(): void {
    const request = deviceRequest.mutateAsync(undefined, { onSuccess: selectLocation })
    // Also handles the rejection, which LocationErrorNotice shows.
    const settledRequest = Promise.allSettled([request])
    onRequestStart?.(settledRequest)
  }

  function changeText(nextText: string): void {
    // Drops the result of a pending request, which would override the typed place.
    deviceRequest.reset()
    setText(nextText)
    if (value) onChange(null)
  }

  function selectPlace({ lat, lng, name }: Schemas['PlaceResponse']): void {
    Keyboard.dismiss()
    deviceRequest.reset()
    selectLocation({ lat, lng, label: name, source: 'place' })
  }

  useEffect(() => {
    if (needsInitialRequest.current) selectDeviceLocation()
    needsInitialRequest.current = false
  })

  const deviceLabel = isDeviceSelected
    ? placesText.myLocation(value.label)
    : placesText.useMyLocation
  return (
    <Field {...fieldProps}>
      <View style={layout.tightStack}>
        <LocationRow
          icon={LocateFixed}
          label={deviceRequest.isPending ? placesText.findingLocation : deviceLabel}
          trailingIcon={isDeviceSelected ? Check : undefined}
          isSelected={isDeviceSelected}
          isLoading={deviceRequest.isPending}
          onPress={selectDeviceLocation}
        />
        {value?.source === 'place' ? (
          <LocationRow
            isSelected
            icon={MapPin}
            label={placesText.centreOf(value.label)}
            hint={placesText.changePlace}
            trailingIcon={X}
            onPress={() => onChange(null)}
          />
        ) : (
          <PlaceSearch text={text} onChangeText={changeText} onSelect={selectPlace} />
        )}
        {deviceRequest.error && <LocationErrorNotice error={deviceRequest.error} />}
      </View>
    </Field>
  )
}
