import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Clock from 'lucide-react-native/icons/clock'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { LostShareActions } from '@/components/posters/LostShareActions'
import { Button, Card, Icon, Notice, PressableScale, Text } from '@/components/ui'
import { useRenewLostReport } from '@/hooks/api/use-lost-reports'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useDistanceUnit } from '@/hooks/use-distance-unit'
import { lostReportText } from '@/i18n/lost-reports'
import type { Pet, Schemas } from '@/lib/api/types'
import { formatDistance } from '@/lib/distance'
import { formatElapsedTime, formatRenewalReason } from '@/lib/lost-reports/status-text'
import { showErrorToast, showToast } from '@/store/toast-store'
import { layout, TOUCH_TARGET_SIZE } from '@/theme'

import { ReportCounts } from './ReportCounts'

interface LostStatusCardProps {
  pet: Pet
  report: Schemas['LostReportResponse']
}

export function LostStatusCard({ pet, report }: LostStatusCardProps): ReactNode {
  const navigation = useNavigation()
  const now = useCurrentTime()
  const radiusText = formatDistance(report.radiusKm, useDistanceUnit())
  const renewalReason = formatRenewalReason(report, now)
  const renewal = useRenewLostReport(pet.id)

  function renewReport(): void {
    renewal.mutateAsync(report.id).then(() => showToast(lostReportText.renewed), showErrorToast)
  }

  return (
    <Card isElevated style={layout.stack}>
      <PressableScale
        accessibilityHint={lostReportText.editTitle}
        pressedScale={0.98}
        onPress={() => navigation.navigate('ReportLost', { petId: pet.id })}
        style={[layout.row, styles.header]}
      >
        <View style={layout.fill}>
          <Text variant="subtitle">
            {lostReportText.missingFor(formatElapsedTime(report.lastSeenAt, now))}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {report.status === 'open'
              ? lostReportText.listing(report.areaLabel, radiusText)
              : lostReportText.notListed}
          </Text>
        </View>
        <Icon icon={ChevronRight} />
      </PressableScale>
      {renewalReason && (
        <>
          <Notice tone="warning" icon={Clock} message={renewalReason} />
          <Button
            isCompact
            variant="outlined"
            icon={RefreshCw}
            label={lostReportText.renew}
            isLoading={renewal.isPending}
            onPress={renewReport}
          />
        </>
      )}
      <ReportCounts report={report} />
      <LostShareActions pet={pet} />
    </Card>
  )
}

const styles = StyleSheet.create({ header: { minHeight: TOUCH_TARGET_SIZE } })
