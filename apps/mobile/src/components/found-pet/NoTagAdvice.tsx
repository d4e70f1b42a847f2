import { StackActions, useNavigation } from '@react-navigation/native'
import DoorOpen from 'lucide-react-native/icons/door-open'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button, Card, IconDisc, Text } from '@/components/ui'
import { foundPetText } from '@/i18n/found-pet'
import { useSessionState } from '@/providers/SessionProvider'
import { layout } from '@/theme'

const STEPS = [
  { icon: ShieldCheck, advice: foundPetText.noTag.safety },
  { icon: Stethoscope, advice: foundPetText.noTag.microchip },
  { icon: DoorOpen, advice: foundPetText.noTag.neighbours },
  { icon: Phone, advice: foundPetText.noTag.authorities },
]

export function NoTagAdvice(): ReactNode {
  const navigation = useNavigation()
  const { session } = useSessionState()
  return (
    <Card style={layout.stack}>
      <Text role="heading" variant="title">
        {foundPetText.noTag.title}
      </Text>
      {STEPS.map(({ icon, advice }) => (
        <View key={advice} style={layout.row}>
          <IconDisc icon={icon} size={36} />
          <Text variant="small" style={layout.fill}>
            {advice}
          </Text>
        </View>
      ))}
      {session && (
        <Button
          isCompact
          variant="tonal"
          icon={MapPin}
          label={foundPetText.noTag.lostNearby}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'LostNearby' }))}
        />
      )}
    </Card>
  )
}
