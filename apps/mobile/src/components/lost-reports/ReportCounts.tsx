import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'
import { lostReportText } from '@/i18n/lost-reports'
import type { Schemas } from '@/lib/api/types'
import { layout } from '@/theme'

function Count({ value, label }: { value: number; label: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={layout.fill}>
      <Text variant="title" align="center">
        {value.toLocaleString()}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

export function ReportCounts({ report }: { report: Schemas['LostReportResponse'] }): ReactNode {
  const { alertedCount, scanCount, sightingCount } = report
  return (
    <View style={layout.row}>
      <Count value={alertedCount} label={lostReportText.alerted} />
      <Count value={scanCount} label={lostReportText.scans(scanCount)} />
      <Count value={sightingCount} label={lostReportText.sightings(sightingCount)} />
    </View>
  )
}
