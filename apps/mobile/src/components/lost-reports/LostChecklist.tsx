import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card, Icon, PressableScale, Text } from '@/components/ui'
import { useLostChecklist } from '@/hooks/use-lost-checklist'
import { lostChecklistText } from '@/i18n/lost-checklist'
import type { Pet } from '@/lib/api/types'
import { CHECKLIST_STEPS } from '@/lib/lost-reports/checklist-steps'
import { layout, spacing, TOUCH_TARGET_SIZE } from '@/theme'

interface LostChecklistProps {
  species: Pet['species']
  reportId: string
}

export function LostChecklist({ species, reportId }: LostChecklistProps): ReactNode {
  const { isDoneByStep, toggleStep } = useLostChecklist(reportId)
  const steps = CHECKLIST_STEPS[species]
  const doneCount = steps.filter(step => isDoneByStep[step]).length

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Text role="heading" variant="subtitle" style={layout.fill}>
          {lostChecklistText.title}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          {lostChecklistText.progress(doneCount, steps.length)}
        </Text>
      </View>
      {steps.map(step => (
        <PressableScale
          key={step}
          role="checkbox"
          aria-checked={Boolean(isDoneByStep[step])}
          hapticEffect="selection"
          pressedScale={0.98}
          onPress={() => toggleStep(step)}
          style={[layout.row, styles.step]}
        >
          {isDoneByStep[step] ? (
            <Icon icon={CircleCheck} color="success" />
          ) : (
            <Icon icon={Circle} color="outline" />
          )}
          <Text variant="small" style={layout.fill}>
            {lostChecklistText.steps[step]}
          </Text>
        </PressableScale>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  step: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.xs },
})
