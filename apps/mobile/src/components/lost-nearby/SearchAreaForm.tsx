import { useState, type ReactNode } from 'react'

import { LocationPicker } from '@/components/places/LocationPicker'
import { RadiusSlider } from '@/components/places/RadiusSlider'
import { Button } from '@/components/ui'
import type { SearchArea } from '@/hooks/use-search-area'
import { lostNearbyText } from '@/i18n/lost-nearby'
import { placesText } from '@/i18n/places'

interface SearchAreaFormProps {
  initialArea: SearchArea
  onSubmit: (area: SearchArea) => void
}

export function SearchAreaForm({ initialArea, onSubmit }: SearchAreaFormProps): ReactNode {
  const [location, setLocation] = useState(initialArea.location)
  const [radiusKm, setRadiusKm] = useState(initialArea.radiusKm)
  const [isSubmitted, setIsSubmitted] = useState(false)

  function submitArea(): void {
    setIsSubmitted(true)
    if (location) onSubmit({ location, radiusKm })
  }

  return (
    <>
      <LocationPicker
        label={lostNearbyText.where}
        error={isSubmitted && !location ? placesText.locationRequired : undefined}
        value={location}
        onChange={setLocation}
      />
      <RadiusSlider label={lostNearbyText.radius} value={radiusKm} onChange={setRadiusKm} />
      <Button label={lostNearbyText.applyArea} onPress={submitArea} />
    </>
  )
}
