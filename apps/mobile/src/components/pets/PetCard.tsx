import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, Pill, Text } from '@/components/ui'
import { OverduePill } from '@/components/vet/OverduePill'
import { useUnreadCount } from '@/hooks/api/use-inbox'
import { useVetRecords } from '@/hooks/api/use-vet'
import { COVER_WIDTH, usePhotoSource } from '@/hooks/use-photo-source'
import { petText } from '@/i18n/pets'
import { formatAge } from '@/lib/age'
import type { Pet } from '@/lib/api/types'
import { formatSpecies } from '@/lib/pets/species'
import { joinDetails } from '@/lib/text'
import { layout, spacing } from '@/theme'

import { PetPicture } from './PetPicture'
import { PetStatusPill } from './PetStatusPill'

export const PetCard = memo(function PetCard({ pet }: { pet: Pet }): ReactNode {
  const navigation = useNavigation()
  const source = usePhotoSource(pet.coverPhotoId, COVER_WIDTH)
  const unreadCount = useUnreadCount(pet.id)
  const { data: vetRecords = [] } = useVetRecords(pet)
  const overdueRecords = vetRecords.filter(({ dueStatus }) => dueStatus?.level === 'overdue')
  const age = formatAge(pet)

  return (
    <Card
      isElevated
      hasPadding={false}
      onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}
    >
      <PetPicture source={source} species={pet.species} iconSize={72} style={styles.picture} />
      <View style={styles.details}>
        <View style={layout.row}>
          <Text variant="title" numberOfLines={2} style={layout.fill}>
            {pet.name}
          </Text>
          {age && <Pill label={age} />}
        </View>
        <Text variant="small" color="onSurfaceVariant">
          {joinDetails(formatSpecies(pet), pet.breed)}
        </Text>
        {(unreadCount > 0 || overdueRecords.length > 0) && (
          <View style={[layout.wrap, styles.alerts]}>
            {unreadCount > 0 && (
              <Pill icon={MessageCircle} label={petText.unreadMessages(unreadCount)} />
            )}
            <OverduePill overdueRecords={overdueRecords} />
          </View>
        )}
      </View>
      {pet.status === 'lost' && (
        <View style={styles.status}>
          <PetStatusPill status="lost" />
        </View>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  alerts: { marginTop: spacing.sm },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
})
