import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Phone from 'lucide-react-native/icons/phone'
import Plus from 'lucide-react-native/icons/plus'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, Icon, IconButton, IconDisc, PressableScale, Text } from '@/components/ui'
import { vetText } from '@/i18n/vet'
import { buildPhoneUrl } from '@/lib/phone-url'
import { joinDetails } from '@/lib/text'
import type { VetInfo } from '@/lib/vet/types'
import { useServices } from '@/providers/ServicesProvider'
import { showToast } from '@/store/toast-store'
import { layout, spacing } from '@/theme'

const clinicText = vetText.clinic

export function ClinicCard({ vetInfo }: { vetInfo: VetInfo }): ReactNode {
  const navigation = useNavigation()
  const { links } = useServices()
  const { clinicName, clinicPhone } = vetInfo
  const isEmpty = !clinicName && !clinicPhone
  const phoneUrl = buildPhoneUrl(clinicPhone ?? '')

  function callClinic(url: string): void {
    links.openExternalUrl(url).catch(() => showToast(clinicText.callFailed, 'error'))
  }

  return (
    <Card isElevated style={[layout.row, styles.card]}>
      <PressableScale
        aria-label={
          isEmpty ? clinicText.add : clinicText.edit(joinDetails(clinicName, clinicPhone))
        }
        pressedScale={0.98}
        onPress={() => navigation.navigate('ClinicForm', { vetInfo })}
        style={[layout.row, layout.fill, styles.details]}
      >
        <IconDisc icon={Stethoscope} />
        <View style={layout.fill}>
          <Text variant="subtitle" numberOfLines={3}>
            {isEmpty ? clinicText.add : (clinicName ?? clinicText.title)}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {isEmpty ? clinicText.addReason : (clinicPhone ?? clinicText.addPhone)}
          </Text>
        </View>
        <Icon icon={isEmpty ? Plus : Pencil} color="onSurfaceVariant" size={18} />
      </PressableScale>
      {phoneUrl && (
        <IconButton
          variant="outlined"
          icon={Phone}
          label={clinicText.call}
          onPress={() => callClinic(phoneUrl)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, marginBottom: spacing.md },
  details: { paddingVertical: spacing.lg },
})
