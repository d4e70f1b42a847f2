import type { LucideIcon } from 'lucide-react-native'
import Clock from 'lucide-react-native/icons/clock'
import Heart from 'lucide-react-native/icons/heart'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PublicPetPicture } from '@/components/public-profile/PublicPetPicture'
import { Card, Icon, Pill, Text } from '@/components/ui'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { Schemas } from '@/lib/api/types'
import { formatDistance, type DistanceUnit } from '@/lib/distance'
import { formatElapsedTime } from '@/lib/lost-reports/status-text'
import { formatSpecies } from '@/lib/pets/species'
import { joinDetails } from '@/lib/text'
import { layout, radii, spacing } from '@/theme'

interface NearbyReportCardProps {
  report: Schemas['NearbyReportResponse']
  distanceUnit: DistanceUnit
  now: Date
  onPress: () => void
}

interface DetailLineProps {
  icon: LucideIcon
  text: string
  color?: 'onSurfaceVariant' | 'primary'
}

function DetailLine({ icon, text, color = 'onSurfaceVariant' }: DetailLineProps): ReactNode {
  return (
    <View style={[layout.row, styles.detailLine]}>
      <Icon icon={icon} color={color} size={14} />
      <Text variant="small" color={color} numberOfLines={2} style={layout.fill}>
        {text}
      </Text>
    </View>
  )
}

export function NearbyReportCard({
  report,
  distanceUnit,
  now,
  onPress,
}: NearbyReportCardProps): ReactNode {
  const { areaLabel, lastSeenAt } = report
  const distance = formatDistance(report.distanceKm, distanceUnit)
  // A typed place gives the centre of its town, which is not where the pet was last seen.
  const distanceLabel =
    report.locationSource === 'place' ? lostNearbyText.distanceToCentre(distance) : distance

  return (
    <Card hasPadding={false} onPress={onPress} style={[layout.row, styles.card]}>
      <PublicPetPicture pet={report} photoWidth={320} iconSize={40} style={styles.picture} />
      <View style={layout.fill}>
        <View style={[layout.wrap, styles.titleRow]}>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {report.name}
          </Text>
          <Pill label={distanceLabel} />
        </View>
        <Text variant="small" color="onSurfaceVariant" numberOfLines={2} style={styles.species}>
          {joinDetails(formatSpecies(report), report.breed)}
        </Text>
        {report.isOwnPet && (
          <DetailLine icon={Heart} color="primary" text={lostNearbyText.ownPet} />
        )}
        {areaLabel && <DetailLine icon={MapPin} text={lostNearbyText.nearArea(areaLabel)} />}
        <DetailLine
          icon={Clock}
          text={lostNearbyText.lostAgo(formatElapsedTime(lastSeenAt, now))}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  picture: { width: '31%', maxWidth: 104, aspectRatio: 1, borderRadius: radii.control },
  titleRow: { rowGap: 2, marginBottom: 2 },
  name: { flexGrow: 1, flexShrink: 1, fontSize: 18, lineHeight: 24 },
  species: { marginBottom: spacing.xs },
  detailLine: { gap: 6 },
})
