import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Pill } from '@/components/ui'
import type { DueStatus } from '@/lib/vet/due-status'
import { layout } from '@/theme'

export const DUE_LEVEL_STYLES = {
  overdue: { tone: 'error', icon: TriangleAlert },
  dueSoon: { tone: 'warning', icon: Clock },
  scheduled: { tone: 'success', icon: Check },
} as const

export function DueStatusPill({ dueStatus }: { dueStatus: DueStatus }): ReactNode {
  return (
    <View style={layout.wrap}>
      <Pill {...DUE_LEVEL_STYLES[dueStatus.level]} label={dueStatus.label} />
    </View>
  )
}
