import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import type { LucideIcon } from 'lucide-react-native'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PetPicture } from '@/components/pets/PetPicture'
import { Card, Icon, Pill, Text } from '@/components/ui'
import { lostNearbyText } from '@/i18n/lost-nearby'
import type { Schemas } from '@/lib/api/types'
import { formatDistance, type DistanceUnit } from '@/lib/distance'
import { formatSpecies } from '@/lib/pets/species'
import { joinDetails } from '@/lib/text'
import { useServices } from '@/providers/ServicesProvider'
import { layout, radii, spacing } from '@/theme'

const PHOTO_WIDTH = 320

interface NearbyReportCardProps {
  report: Schemas['NearbyReportResponse']
  distanceUnit: DistanceUnit
  now: Date
  onPress: () => void
}

function formatTimeLost(lastSeenAt: string, now: Date): string {
  if (differenceInMinutes(now, lastSeenAt) < 1) return lostNearbyText.lostJustNow
  return lostNearbyText.lostAgo(formatDistanceStrict(lastSeenAt, now, { roundingMethod: 'floor' }))
}

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View style={[layout.row, styles.detailLine]}>
      <Icon icon={icon} color="onSurfaceVariant" size={14} />
      <Text variant="small" color="onSurfaceVariant" style={layout.fill}>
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
  const { http } = useServices()
  const { photoPath, areaLabel } = report
  const source = photoPath ? { uri: `${http.baseUrl}${photoPath}?w=${PHOTO_WIDTH}` } : null
  const distance = formatDistance(report.distanceKm, distanceUnit)
  // A typed place gives the centre of its town, which is not where the pet was last seen.
  const distanceLabel =
    report.locationSource === 'place' ? lostNearbyText.distanceToCentre(distance) : distance

  return (
    <Card hasPadding={false} onPress={onPress} style={[layout.row, styles.card]}>
      <PetPicture source={source} species={report.species} iconSize={40} style={styles.picture} />
      <View style={layout.fill}>
        <View style={[layout.wrap, styles.titleRow]}>
          <Text variant="subtitle" numberOfLines={2} style={styles.name}>
            {report.name}
          </Text>
          <Pill label={distanceLabel} />
        </View>
        <Text variant="small" color="onSurfaceVariant" numberOfLines={2} style={styles.species}>
          {report.isOwnPet && (
            <Text variant="label" color="primary">{`${lostNearbyText.ownPet} · `}</Text>
          )}
          {joinDetails(formatSpecies(report), report.breed)}
        </Text>
        {areaLabel && <DetailLine icon={MapPin} text={lostNearbyText.nearArea(areaLabel)} />}
        <DetailLine icon={Clock} text={formatTimeLost(report.lastSeenAt, now)} />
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
