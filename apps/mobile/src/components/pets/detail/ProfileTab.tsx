import { useNavigation } from '@react-navigation/native'
import Camera from 'lucide-react-native/icons/camera'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { LostChecklist } from '@/components/lost-reports/LostChecklist'
import { PushPrompt } from '@/components/notifications/PushPrompt'
import { DetailRow } from '@/components/pets/DetailRow'
import { Chip, ListGroup, ListRow, Notice } from '@/components/ui'
import { petText } from '@/i18n/pets'
import { formatAge } from '@/lib/age'
import type { Pet } from '@/lib/api/types'
import { formatLongDate } from '@/lib/dates'
import { formatSpecies } from '@/lib/pets/species'
import { layout } from '@/theme'

function listDetails(pet: Pet): { label: string; value: string | null; isPublic: boolean }[] {
  const labels = petText.details
  const publicFields = new Set(pet.publicFields)
  const age = formatAge(pet)
  const ageDetail = pet.birthDate
    ? { label: labels.born, value: formatLongDate(pet.birthDate) }
    : { label: labels.estimatedAge, value: age && petText.approximateAge(age) }
  return [
    { label: labels.species, value: formatSpecies(pet), isPublic: true },
    { label: labels.breed, value: pet.breed, isPublic: publicFields.has('breed') },
    { label: labels.colour, value: pet.colour, isPublic: publicFields.has('colour') },
    { label: labels.sex, value: petText.sexes[pet.sex], isPublic: publicFields.has('sex') },
    { ...ageDetail, isPublic: publicFields.has('age') },
    {
      label: labels.temperamentNote,
      value: pet.temperamentNote,
      isPublic: publicFields.has('temperament'),
    },
    { label: labels.microchip, value: pet.microchipNumber, isPublic: false },
  ]
}

export function ProfileTab({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  return (
    <View style={[layout.screenPadding, layout.stack]}>
      <PushPrompt explainsDenial={pet.status === 'lost'} />
      {pet.lostReport && <LostChecklist species={pet.species} reportId={pet.lostReport.id} />}
      {!pet.coverPhotoId && (
        <ListGroup>
          <ListRow
            icon={Camera}
            label={petText.coverPrompt}
            description={petText.coverPromptReason}
            onPress={() => navigation.navigate('PetForm', { petId: pet.id })}
          />
        </ListGroup>
      )}
      {pet.temperamentTags.length > 0 && (
        <View style={layout.wrap}>
          {pet.temperamentTags.map(tag => (
            <Chip key={tag} label={tag} />
          ))}
        </View>
      )}
      {pet.medicalAlertPublic && (
        <Notice
          tone="warning"
          icon={HeartPulse}
          title={petText.medicalAlert}
          message={pet.medicalAlertPublic}
        />
      )}
      <ListGroup>
        {listDetails(pet).map(
          ({ label, value, isPublic }) =>
            value && <DetailRow key={label} label={label} value={value} isPublic={isPublic} />
        )}
      </ListGroup>
    </View>
  )
}
