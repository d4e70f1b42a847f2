import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, Notice, Text } from '@/components/ui'
import type { PublicProfile } from '@/hooks/api/use-public-profile'
import { useCurrentTime } from '@/hooks/use-current-time'
import { petText } from '@/i18n/pets'
import { publicProfileText } from '@/i18n/public-profile'
import type { Schemas } from '@/lib/api/types'
import { formatElapsedTime } from '@/lib/lost-reports/status-text'
import { formatSpecies } from '@/lib/pets/species'
import { joinDetails } from '@/lib/text'
import { layout, spacing, useAppTheme } from '@/theme'

import { PublicPetPicture } from './PublicPetPicture'

function LostBanner({ report }: { report: Schemas['PublicLostReportResponse'] }): ReactNode {
  const { colors } = useAppTheme()
  const elapsedTime = formatElapsedTime(report.lastSeenAt, useCurrentTime())
  return (
    <View style={[layout.row, styles.banner, { backgroundColor: colors.error }]}>
      <Icon icon={TriangleAlert} color="onError" />
      <Text variant="small" color="onError" style={layout.fill}>
        <Text variant="small" weight="bold" color="onError">
          {publicProfileText.lost}
        </Text>
        {` · ${publicProfileText.lastSeen(report.area?.label, elapsedTime)}`}
      </Text>
    </View>
  )
}

export function ProfileSummary({ profile }: { profile: PublicProfile }): ReactNode {
  const { photoPath, lostReport, medicalAlert } = profile
  return (
    <View style={layout.stack}>
      <View style={styles.fullWidth}>
        {lostReport && <LostBanner report={lostReport} />}
        <PublicPetPicture
          pet={profile}
          photoWidth={1280}
          iconSize={72}
          style={photoPath ? styles.photo : styles.illustration}
        />
      </View>
      <View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
          {publicProfileText.heading(profile.name)}
        </Text>
        <Text color="onSurfaceVariant">{joinDetails(formatSpecies(profile), profile.breed)}</Text>
      </View>
      {medicalAlert && (
        <Notice
          tone="warning"
          icon={HeartPulse}
          title={petText.medicalAlert}
          message={medicalAlert}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  photo: { width: '100%', aspectRatio: 7 / 4 },
  illustration: { height: 140 },
})
