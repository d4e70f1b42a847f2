import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PetPicture } from '@/components/pets/PetPicture'
import { Icon, Notice, Text } from '@/components/ui'
import type { PublicProfile } from '@/hooks/api/use-public-profile'
import { useCurrentTime } from '@/hooks/use-current-time'
import { petText } from '@/i18n/pets'
import { publicProfileText } from '@/i18n/public-profile'
import type { Schemas } from '@/lib/api/types'
import { formatSpecies } from '@/lib/pets/species'
import { joinDetails } from '@/lib/text'
import { useServices } from '@/providers/ServicesProvider'
import { layout, spacing, useAppTheme } from '@/theme'

const PHOTO_WIDTH = 1280

function formatTimeAgo(timestamp: string, now: Date): string {
  if (differenceInMinutes(now, timestamp) < 1) return publicProfileText.justNow
  return publicProfileText.timeAgo(
    formatDistanceStrict(timestamp, now, { roundingMethod: 'floor' })
  )
}

function LostBanner({ report }: { report: Schemas['PublicLostReportResponse'] }): ReactNode {
  const { colors } = useAppTheme()
  const timeAgo = formatTimeAgo(report.lastSeenAt, useCurrentTime())
  return (
    <View style={[layout.row, styles.banner, { backgroundColor: colors.error }]}>
      <Icon icon={TriangleAlert} color="onError" />
      <Text variant="small" color="onError" style={layout.fill}>
        <Text variant="small" weight="bold" color="onError">
          {publicProfileText.lost}
        </Text>
        {` · ${publicProfileText.lastSeen(report.area?.label, timeAgo)}`}
      </Text>
    </View>
  )
}

export function ProfileSummary({ profile }: { profile: PublicProfile }): ReactNode {
  const { http } = useServices()
  const { photoPath, lostReport, medicalAlert } = profile
  return (
    <View style={layout.stack}>
      <View style={styles.fullWidth}>
        {lostReport && <LostBanner report={lostReport} />}
        <PetPicture
          source={photoPath ? { uri: `${http.baseUrl}${photoPath}?w=${PHOTO_WIDTH}` } : null}
          species={profile.species}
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
