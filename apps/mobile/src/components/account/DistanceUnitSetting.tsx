import type { ReactNode } from 'react'
import { View } from 'react-native'

import { SegmentedControl, Text } from '@/components/ui'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { accountText } from '@/i18n/account'
import type { DistanceUnit } from '@/lib/distance'
import { showErrorToast } from '@/store/toast-store'
import { layout } from '@/theme'

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi']

export function DistanceUnitSetting({ unit }: { unit: DistanceUnit }): ReactNode {
  const { mutate: updateAccount, isPending, variables } = useUpdateAccount()
  const pendingUnit = isPending ? variables.distanceUnit : undefined
  return (
    <View style={layout.tightStack}>
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {accountText.distances}
      </Text>
      <SegmentedControl
        label={accountText.distances}
        values={DISTANCE_UNITS}
        valueLabels={accountText.distanceUnits}
        selectedValue={pendingUnit ?? unit}
        onSelect={distanceUnit => updateAccount({ distanceUnit }, { onError: showErrorToast })}
      />
    </View>
  )
}
